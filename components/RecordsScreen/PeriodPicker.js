import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import Choice from "../../ui/Choice";
import GlyphButton from "../../ui/GlyphButton";
import { formatPeriod } from "../../utils/records/words";
import Pager from "./Pager";

const RANGES = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
];

/** `paging` is what usePeriod gives. */
export default function PeriodPicker({ paging, hasEarlier }) {
  const { period, today, setRange, showEarlier, showLater, showToday } = paging;
  const isPast = period.lastDate < today;
  return (
    <View style={styles.picker}>
      <Choice
        label="Range"
        options={RANGES}
        value={period.range}
        onChange={setRange}
      />
      <Pager
        title={formatPeriod(period, today)}
        unit={period.range}
        testID="period"
        onEarlier={hasEarlier ? showEarlier : undefined}
        onLater={isPast ? showLater : undefined}
      >
        {isPast && (
          <GlyphButton
            label="Back to today"
            icon="today-outline"
            onPress={showToday}
          />
        )}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.tight } });
