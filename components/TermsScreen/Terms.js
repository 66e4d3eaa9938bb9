import TextSections from "../../ui/TextSections";
import OperatorContact from "../shared/OperatorContact";

const SECTIONS = {
  "Your account": [
    "The timer and your records need no account. By creating one, you accept these terms with whoever runs the server, called the operator here.",
    "Keep your password to yourself. You can delete your account in Settings at any time.",
  ],
  "Be kind": [
    "Others read your name, bio and comments, and the text of camps that you create. Don’t use them for abuse, hate, threats, sexual content, spam, other people’s private details or anything unlawful. None of that is tolerated.",
    "What you write stays yours. You let the operator store it and show it in the app.",
  ],
  "Keeping camps safe": [
    "You can block any member, and report a member, a comment or a camp. A camp’s owner can ban members from it. The operator can hide what breaks these terms, and suspend its author’s account.",
  ],
  "Owner rights": [
    "Creating a camp needs an owner right, which lasts 30 or 365 days and doesn’t renew by itself. When it ends or is refunded, your camps run on, and their settings are read-only.",
  ],
  "No guarantee": [
    "The app and its server are offered as they are, and camps may at times be out of reach. Back up the records that matter to you. Nothing here limits your rights under the law.",
  ],
};

export default function Terms() {
  return (
    <>
      <TextSections sections={SECTIONS} />
      <OperatorContact lead="A question about these terms?" />
    </>
  );
}
