import TextSections from "../../ui/TextSections";
import OperatorContact from "../shared/OperatorContact";

const SECTIONS = {
  "Without an account": [
    "Your records, meadow logs and settings stay on this phone, and in its own backups. There are no adverts and no trackers.",
    "If you search for camps or open an invitation, the server gets the words or the code. It sees your network address, and uses it to limit floods of requests.",
    "A file that you import is read on this phone. The app keeps the times and labels of its sessions, and not the file.",
  ],
  "With an account": [
    "The server keeps your email, a hash of your password, your profile, past goals and time zone. It also keeps your camps, firewood, sparks, blocks and reports, and your owner right.",
    "It keeps your sessions and their subjects, including those that you added or imported. A session that you delete stays there, marked as deleted, until you delete your account. That is how your other devices learn of it.",
    "The app tells the server whether you are working, and your minutes today. The server remembers the last date on which your camp saw you work.",
  ],
  "What others see": [
    "Your camp sees your name, animal, scarf, bio, daily goal and today’s minutes, and whether you are working. In Settings you choose when your animal appears, or that it never does. The camp’s owner can always see your name and animal, and when you joined.",
    "If your camp saw you working, your pitch stays when you go, with your name and animal, until the camp’s day ends. It shows no minutes or times. Choosing Never, or leaving the camp, removes it at once.",
    "Adding firewood leaves a footprint with your profile, comment, minutes and goal. The camp’s members can read it, even if they join later or you leave.",
    "A spark is a wordless answer to a footprint. Only that footprint’s author learns of it, with your name and animal. The server remembers one that you take back, so that sending it again doesn’t tell them twice.",
    "No member sees your email, your sessions or your subjects. The operator, who runs the server, can read all that it keeps. That includes a copy of any text that was reported.",
  ],
  "Outside your camp": [
    "Anyone can see a public camp’s name, purpose, description, time zone and fire, how many members it has, and how many are working now. That count gives no names, and leaves you out if you chose Never. Anyone with an account can join a public camp.",
    "Anyone with a camp’s invitation can see its name, purpose and number of members, and can join it, even if it is private.",
  ],
  Deleting: [
    "Delete account, in Settings, removes your account and its data from the server. Without the app, use the page /delete-account on the server. Reports that you sent and receipts for owner rights stay, without your name. Camps that you created run on without an owner. The operator’s earlier backups may still hold your data.",
    "When a camp closes, the server keeps your lines from it for Your nights, with the camp’s name and their sparks, until you delete your account. No other member sees them any more.",
    "Erase local data removes everything from this phone, and nothing from the server.",
  ],
};

export default function Privacy() {
  return (
    <>
      <TextSections sections={SECTIONS} />
      <OperatorContact lead="A question about your data?" />
    </>
  );
}
