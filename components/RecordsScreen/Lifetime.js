import { useLifetime } from "../../hooks/RecordsScreen/useLifetime";
import { formatDate } from "../../rules/time/dateWords";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import Card from "../../ui/Card";
import Problem from "../../ui/Problem";
import Figures, { Figure } from "./Figures";

export default function Lifetime({ now }) {
  const lifetime = useLifetime(now);
  return (
    <Card>
      {lifetime?.hasFailed ? (
        <Problem>Couldn’t read all of your records to add them up.</Problem>
      ) : (
        <Figures>
          <Figure label="All time" testID="lifetime-total">
            {lifetime ? formatHoursAndMinutes(lifetime.minutes) : "Counting…"}
          </Figure>
          {lifetime?.firstDate && (
            <Figure label="Since">
              {formatDate(lifetime.firstDate, "dateWithYear")}
            </Figure>
          )}
        </Figures>
      )}
    </Card>
  );
}
