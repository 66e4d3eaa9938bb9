import Member from "../components/AnimalSheet/Member";
import AppSheet from "../components/shared/navigation/AppSheet";

export default function AnimalSheet({ userId, footprint }) {
  return (
    <AppSheet title={footprint ? "Footprint" : "Camper"}>
      <Member userId={userId} footprint={footprint} />
    </AppSheet>
  );
}
