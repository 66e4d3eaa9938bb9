import CampSettings from "../components/CampSettingsScreen/CampSettings";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function CampSettingsScreen({ route }) {
  return (
    <AppPage title="Camp settings" hasOwnList notices={<OfflineNotice />}>
      <CampSettings campId={route.params.campId} />
    </AppPage>
  );
}
