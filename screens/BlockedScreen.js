import BlockedList from "../components/BlockedScreen/BlockedList";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function BlockedScreen() {
  return (
    <AppPage title="Blocked" hasOwnList notices={<OfflineNotice />}>
      <BlockedList />
    </AppPage>
  );
}
