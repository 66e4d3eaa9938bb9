import Camps from "../components/CampsScreen/Camps";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function CampsScreen() {
  return (
    <AppPage title="Camps" hasOwnList notices={<OfflineNotice />}>
      <Camps />
    </AppPage>
  );
}
