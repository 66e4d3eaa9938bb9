import { useAlertPermission } from "../../hooks/SettingsScreen/useAlertPermission";
import {
  allowChime,
  allowNotification,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import HeadedSection from "../../ui/HeadedSection";
import RowGroup from "../../ui/RowGroup";
import SwitchRow from "../../ui/SwitchRow";
import Words from "../../ui/Words";

const KINDS = {
  sessionEnd: {
    label: "Session end",
    detail: "At zero, and when a break is over",
  },
  goalReached: { label: "Goal reached", detail: "When night falls" },
  logReminder: {
    label: "Log reminder",
    detail: "A silent nudge if your night is ending with no log",
  },
  fireLit: {
    label: "Fire lit",
    detail: "When a campmate lights it. It can’t reach a closed app.",
  },
};

export default function NotificationsSection() {
  const allowed = usePreferencesStore(({ notifications }) => notifications);
  const playsChime = usePreferencesStore((settings) => settings.playsChime);
  const obstacle = useAlertPermission();
  return (
    <HeadedSection title="Notifications">
      {obstacle && (
        <Card>
          <Words kind="small">{obstacle.message}</Words>
          {obstacle.action && (
            <Button icon="notifications-outline" {...obstacle.action} />
          )}
        </Card>
      )}
      <RowGroup>
        {Object.entries(KINDS).map(([kind, words]) => (
          <SwitchRow
            key={kind}
            {...words}
            value={allowed[kind]}
            onChange={(isAllowed) => allowNotification(kind, isAllowed)}
          />
        ))}
        <SwitchRow
          label="Chime"
          detail="At zero, while the app is open"
          value={playsChime}
          onChange={allowChime}
        />
      </RowGroup>
    </HeadedSection>
  );
}
