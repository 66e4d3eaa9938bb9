import NewCamp from "../components/NewCampScreen/NewCamp";
import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";

export default function NewCampScreen() {
  return (
    <AppPage title="New camp" notices={<OfflineNotice />}>
      <NewCamp />
    </AppPage>
  );
}
