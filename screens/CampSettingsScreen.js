import CampSettings from "../components/CampSettingsScreen/CampSettings";
import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";

export default function CampSettingsScreen({ route }) {
  return (
    <AppPage title="Camp settings" hasOwnList notices={<OfflineNotice />}>
      <CampSettings campId={route.params.campId} />
    </AppPage>
  );
}
