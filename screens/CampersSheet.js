import Campers from "../components/CampersSheet/Campers";
import AppSheet from "../components/shared/navigation/AppSheet";

export default function CampersSheet() {
  return (
    <AppSheet title="Here now" hasOwnList tellsOfOffline>
      <Campers />
    </AppSheet>
  );
}
