import Privacy from "../components/PrivacyScreen/Privacy";
import AppPage from "../components/shared/navigation/AppPage";

export default function PrivacyScreen() {
  return (
    <AppPage title="Privacy">
      <Privacy />
    </AppPage>
  );
}
