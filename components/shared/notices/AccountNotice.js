import {
  dismissNotice,
  useNoticeStore,
} from "../../../stores/account/noticeStore";
import { openPage } from "../../../stores/navigation/navigationStore";
import Strip from "../../../ui/Strip";

function askForSignIn() {
  dismissNotice();
  openPage("SignIn");
}

export default function AccountNotice() {
  const notice = useNoticeStore((store) => store.notice);
  if (!notice) return null;
  return (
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
  );
}
