import Firewood from "../components/FirewoodSheet/Firewood";

export default function FirewoodSheet() {
  return <Firewood />;
}
