import NewCamp from "../components/NewCampScreen/NewCamp";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function NewCampScreen() {
  return (
    <AppPage title="New camp" notices={<OfflineNotice />}>
      <NewCamp />
    </AppPage>
  );
}
