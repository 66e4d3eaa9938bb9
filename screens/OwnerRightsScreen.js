import OwnerRights from "../components/OwnerRightsScreen/OwnerRights";
import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";

export default function OwnerRightsScreen() {
  return (
    <AppPage title="Owner rights" notices={<OfflineNotice />}>
      <OwnerRights />
    </AppPage>
  );
}
