import OwnerRights from "../components/OwnerRightsScreen/OwnerRights";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function OwnerRightsScreen() {
  return (
    <AppPage title="Owner rights" notices={<OfflineNotice />}>
      <OwnerRights />
    </AppPage>
  );
}
