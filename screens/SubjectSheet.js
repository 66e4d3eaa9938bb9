import AppSheet from "../components/shared/navigation/AppSheet";
import Subjects from "../components/SubjectSheet/Subjects";

export default function SubjectSheet() {
  return (
    <AppSheet title="Subject">
      <Subjects />
    </AppSheet>
  );
}
