import ShareCamp from "../components/ShareCampScreen/ShareCamp";
import AppPage from "../components/shared/navigation/AppPage";

export default function ShareCampScreen({ route }) {
  return (
    <AppPage title="Share camp">
      <ShareCamp campId={route.params.campId} />
    </AppPage>
  );
}
