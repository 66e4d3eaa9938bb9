import TextSections from "../../ui/TextSections";
import OperatorContact from "../shared/OperatorContact";

const SECTIONS = {
  "Without an account": [
    "Your records, meadow logs and settings stay on this phone, and in its own backups. If you search for camps, the server gets the words that you type. There are no adverts and no trackers.",
  ],
  "With an account": [
    "The server keeps your email, a hash of your password, your profile, past goals and time zone, your sessions and subjects, camps, firewood, sparks, blocks and reports, and your owner right.",
    "It sees your network address, and uses it to limit floods of requests.",
  ],
  "What others see": [
    "Your camp sees your name, animal, scarf, bio, daily goal and today’s minutes, and whether you are working. In Settings you choose when your animal appears, or that it never does. The camp’s owner always sees your name and animal in its member list.",
    "If your camp saw you working, your pitch stays when you go, with your name and animal, until the camp’s day ends. It shows no minutes or times, and the server keeps only the latest such date. Choosing Never, or leaving the camp, removes it at once.",
    "Adding firewood leaves a footprint for the camp, with your profile, comment, minutes and goal. A public camp’s name, purpose and description are open to anyone.",
    "A spark is a wordless answer to a footprint. Only that footprint’s author learns of it, with your name and animal, and nobody is shown a count. The server remembers one that you take back, so that sending it again doesn’t tell them twice.",
    "No member sees your email, your sessions or your subjects. The operator can read what the server keeps, including the copy of the text that a report is about.",
  ],
  Deleting: [
    "Delete account, in Settings, removes your account and all of its data from the server. Reports that you sent stay with the moderator, without your name. Camps that you created run on without an owner. Without the app, use the page /delete-account on the server.",
    "When a camp closes, your own lines stay in Your nights, with its name and their sparks. No other member sees them any more.",
    "Erase local data removes everything from this phone.",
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
