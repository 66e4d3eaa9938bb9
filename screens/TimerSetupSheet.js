import AppSheet from "../components/shared/navigation/AppSheet";
import TimerSetup from "../components/TimerSetupSheet/TimerSetup";

export default function TimerSetupSheet() {
  return (
    <AppSheet title="Timer setup">
      <TimerSetup />
    </AppSheet>
  );
}
