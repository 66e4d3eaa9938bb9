import Invitation from "../components/InvitationScreen/Invitation";
import AppPage from "../components/shared/navigation/AppPage";

// A second link changes the params of the page that is open.
export default function InvitationScreen({ route }) {
  return (
    <AppPage title="Invitation">
      <Invitation key={route.params.inviteCode} {...route.params} />
    </AppPage>
  );
}
