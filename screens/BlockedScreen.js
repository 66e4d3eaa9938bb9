import BlockedList from "../components/BlockedScreen/BlockedList";
import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";

export default function BlockedScreen() {
  return (
    <AppPage title="Blocked" hasOwnList notices={<OfflineNotice />}>
      <BlockedList />
    </AppPage>
  );
}
