import { useAccountStore } from "../../../stores/account/accountStore";
import {
  dismissNotice,
  useNoticeStore,
} from "../../../stores/account/noticeStore";
import { openPage } from "../../../stores/navigation/navigationStore";
import Strip from "../../../ui/Strip";

function leadingTo(label, page, params) {
  function onPress() {
    dismissNotice();
    openPage(page, params);
  }
  return { label, onPress };
}

function buttonsOf({ asksForSignIn, newCampId }) {
  if (asksForSignIn)
    return { action: leadingTo("Sign in", "SignIn", { isNew: false }) };
  if (!newCampId) return { action: { label: "OK", onPress: dismissNotice } };
  return {
    action: leadingTo("Share camp", "ShareCamp", { campId: newCampId }),
    dismissal: { label: "Later", onPress: dismissNotice },
  };
}

export default function AccountNotice() {
  const notice = useNoticeStore((store) => store.notice);
  const campId = useAccountStore(({ camp }) => camp?.id);
  const hasLeftNewCamp = notice?.newCampId && notice.newCampId !== campId;
  if (!notice || hasLeftNewCamp) return null;
  return (
    <Strip icon="information-circle" {...buttonsOf(notice)}>
      {notice.message}
    </Strip>
  );
}
