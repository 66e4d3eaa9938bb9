import AppPage from "../components/shared/AppPage";
import OfflineNotice from "../components/shared/OfflineNotice";
import SignInForm from "../components/SignInScreen/SignInForm";

export default function SignInScreen({ route }) {
  return (
    <AppPage title="Sign in" notices={<OfflineNotice />}>
      <SignInForm reason={route.params?.reason} />
    </AppPage>
  );
}
