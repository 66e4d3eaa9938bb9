import { useIsFocused, useNavigation } from "@react-navigation/native";

import { useNavigationStore } from "../../../stores/navigation/navigationStore";
import Page from "../../../ui/Page";
import StorageNotice from "../notices/StorageNotice";

/** A page of the stack. `notices` join the one about storage. */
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
          {notices}
        </>
      }
      {...props}
    />
  );
}
