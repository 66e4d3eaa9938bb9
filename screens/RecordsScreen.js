import Records from "../components/RecordsScreen/Records";
import RejectedNotice from "../components/RecordsScreen/RejectedNotice";
import UndoNotice from "../components/RecordsScreen/UndoNotice";
import AppPage from "../components/shared/navigation/AppPage";
import NightsLink from "../components/shared/NightsLink";
import SyncNotice from "../components/shared/notices/SyncNotice";

export default function RecordsScreen() {
  return (
    <AppPage
      title="Records"
      hasOwnList
      link={<NightsLink />}
      notices={
        <>
          <SyncNotice />
          <RejectedNotice />
          <UndoNotice />
        </>
      }
    >
      <Records />
    </AppPage>
  );
}
