import Firewood from "../components/FirewoodSheet/Firewood";

export default function FirewoodSheet({ date }) {
  return <Firewood date={date} />;
}
