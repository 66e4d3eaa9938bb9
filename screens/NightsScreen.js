import Diary from "../components/NightsScreen/Diary";
import AppPage from "../components/shared/navigation/AppPage";

export default function NightsScreen() {
  return (
    <AppPage title="Your nights" hasOwnList>
      <Diary />
    </AppPage>
  );
}
