import AppPage from "../navigation/AppPage";
import BrokenView from "./BrokenView";

export default function BrokenPage(props) {
  return (
    <AppPage title="Something went wrong">
      <BrokenView {...props} />
    </AppPage>
  );
}
