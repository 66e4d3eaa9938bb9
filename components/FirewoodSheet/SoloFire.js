import { openPage } from "../../stores/navigation/navigationStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import Button from "../../ui/Button";
import Words from "../../ui/Words";
import { FireVignette } from "./FireSummary";

export default function SoloFire() {
  const { minutes, isNight } = useTodayStore();
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return (
    <>
      <FireVignette level={Number(isNight)}>
        <Words kind="heading">
          {isNight
            ? "Your own small fire"
            : `${goalMinutes - minutes} min until night`}
        </Words>
        <Words kind="small">
          {isNight
            ? `You reached today’s goal, with ${minutes} min.`
            : "Reach today’s goal, and your fire lights."}
        </Words>
      </FireVignette>
      <Words>
        Firewood is for camps. Join one, and each night you can add a log to a
        shared fire and leave a footprint.
      </Words>
      <Button
        label="Find a camp"
        icon="bonfire"
        look="fire"
        onPress={() => openPage("Camps")}
      />
    </>
  );
}
