import { useAccountStore } from "../../../stores/account/accountStore";
import { closeSheet } from "../../../stores/navigation/navigationStore";
import Sheet from "../../../ui/Sheet";
import AccountNotice from "../notices/AccountNotice";
import OfflineNotice from "../notices/OfflineNotice";
import StorageNotice from "../notices/StorageNotice";
import ZeroNotice from "../notices/ZeroNotice";

/** A sheet, with the notices that it would otherwise hide. One that `tellsOfOffline` does so itself. */
export default function AppSheet({ tellsOfOffline, ...props }) {
  const isInCamp = useAccountStore(({ camp }) => camp !== null);
  return (
    <Sheet
      notices={
        <>
          <StorageNotice />
          <ZeroNotice />
          <AccountNotice />
          {isInCamp && !tellsOfOffline && <OfflineNotice />}
        </>
      }
      onClose={closeSheet}
      {...props}
    />
  );
}
