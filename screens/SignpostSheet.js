import Signpost from "../components/SignpostSheet/Signpost";

export default function SignpostSheet() {
  return <Signpost />;
}
