import { useAccountStore } from "../../stores/account/accountStore";
import {
  dismissNotice,
  useNoticeStore,
} from "../../stores/account/noticeStore";
import { useConnectionStore } from "../../stores/api/connectionStore";
import {
  openPage,
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import Strip from "../../ui/Strip";
import OfflineNotice from "../shared/notices/OfflineNotice";
import StorageNotice from "../shared/notices/StorageNotice";
import SyncNotice from "../shared/notices/SyncNotice";

function askForSignIn() {
  dismissNotice();
  openPage("SignIn");
}

export default function SceneNotices() {
  const isInCamp = useAccountStore(({ camp }) => camp !== null);
  const notice = useNoticeStore((store) => store.notice);
  const isDemo = useConnectionStore((connection) => connection.isDemo);
  const isCovered = useNavigationStore(selectIsSceneCovered);
  if (isCovered) return null;
  return (
    <>
      <StorageNotice />
      {notice && (
        <Strip
          icon="information-circle"
          action={
            notice.asksForSignIn
              ? { label: "Sign in", onPress: askForSignIn }
              : { label: "OK", onPress: dismissNotice }
          }
        >
          {notice.message}
        </Strip>
      )}
      {isInCamp && <OfflineNotice />}
      <SyncNotice />
      {isDemo && (
        <Strip icon="flask">Demo: camps and members are made up</Strip>
      )}
    </>
  );
}
