import { useIsFocused, useNavigation } from "@react-navigation/native";

import { useNavigationStore } from "../../../stores/navigation/navigationStore";
import Page from "../../../ui/Page";
import StorageNotice from "../notices/StorageNotice";
import ZeroNotice from "../notices/ZeroNotice";

/** A page of the stack. `notices` join those about storage and the timer. */
export default function AppPage({ notices, ...props }) {
  const navigation = useNavigation();
  const isTopPage = useIsFocused();
  const isPageOpen = useNavigationStore((store) => store.isPageOpen);
  return (
    <Page
      isInFront={isTopPage && isPageOpen}
      onBack={() => navigation.goBack()}
      notices={
        <>
          <StorageNotice />
          <ZeroNotice />
          {notices}
        </>
      }
      {...props}
    />
  );
}
