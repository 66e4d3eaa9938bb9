import app from "../../app.json";
import TextSections from "../../ui/TextSections";
import OperatorContact from "../shared/OperatorContact";

const { name, version, description } = app.expo;

const INTRODUCTION = { [`${name} ${version}`]: [description] };
const CREDITS = {
  Credits: [
    "The pixel font is Jersey 10, by the Soft Type Project Authors, under the SIL Open Font License 1.1.",
    "The icons are Ionicons, by Ionic, under the MIT License.",
    "The colours start from Open Color, by heeyeun, under the MIT License.",
    "The animals and the camp were drawn for this app.",
  ],
};

export default function About() {
  return (
    <>
      <TextSections sections={INTRODUCTION} />
      <OperatorContact lead="A question, or something wrong in a camp?" />
      <TextSections sections={CREDITS} />
    </>
  );
}
