import PasswordForm from "../components/ChangePasswordScreen/PasswordForm";
import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";

export default function ChangePasswordScreen() {
  return (
    <AppPage title="Change password" notices={<OfflineNotice />}>
      <PasswordForm />
    </AppPage>
  );
}
