import AccountPage from "../components/SignInScreen/AccountPage";

export default function SignInScreen({ route }) {
  return <AccountPage {...route.params} />;
}
