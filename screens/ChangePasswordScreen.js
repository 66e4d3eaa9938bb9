import PasswordForm from "../components/ChangePasswordScreen/PasswordForm";
import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";

export default function ChangePasswordScreen() {
  return (
    <AppPage title="Change password" notices={<OfflineNotice />}>
      <PasswordForm />
    </AppPage>
  );
}
