import AppPage from "../components/shared/navigation/AppPage";
import Terms from "../components/TermsScreen/Terms";

export default function TermsScreen() {
  return (
    <AppPage title="Terms of use">
      <Terms />
    </AppPage>
  );
}
