import AppPage from "../components/shared/navigation/AppPage";
import OfflineNotice from "../components/shared/notices/OfflineNotice";
import SignInForm from "../components/SignInScreen/SignInForm";

export default function SignInScreen({ route }) {
  return (
    <AppPage title="Sign in" notices={<OfflineNotice />}>
      <SignInForm reason={route.params?.reason} />
    </AppPage>
  );
}
