import { useNavigation } from "@react-navigation/native";

import Page from "../../ui/Page";
import StorageNotice from "./StorageNotice";

/** A page of the stack. `notices` join the one about storage. */
export default function AppPage({ notices, ...props }) {
  const navigation = useNavigation();
  return (
    <Page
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
