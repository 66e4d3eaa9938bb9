import { useAccountStore } from "../../stores/account/accountStore";
import { useConnectionStore } from "../../stores/api/connectionStore";
import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import Strip from "../../ui/Strip";
import AccountNotice from "../shared/notices/AccountNotice";
import OfflineNotice from "../shared/notices/OfflineNotice";
import StorageNotice from "../shared/notices/StorageNotice";
import SyncNotice from "../shared/notices/SyncNotice";
import UnattendedNotice from "./UnattendedNotice";

export default function SceneNotices() {
  const isInCamp = useAccountStore(({ camp }) => camp !== null);
  const isDemo = useConnectionStore((connection) => connection.isDemo);
  const isCovered = useNavigationStore(selectIsSceneCovered);
  if (isCovered) return null;
  return (
    <>
      <StorageNotice />
      <AccountNotice />
      {isInCamp && <OfflineNotice />}
      <SyncNotice />
      <UnattendedNotice />
      {isDemo && (
        <Strip icon="flask">Demo: camps and members are made up</Strip>
      )}
    </>
  );
}
