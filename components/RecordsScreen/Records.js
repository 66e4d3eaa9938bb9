import { useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { usePeriod } from "../../hooks/RecordsScreen/usePeriod";
import { useRecords } from "../../hooks/RecordsScreen/useRecords";
import { useSubjectTotals } from "../../hooks/RecordsScreen/useSubjectTotals";
import { overlappingIds } from "../../rules/sessions/overlaps";
import Button from "../../ui/Button";
import { usePagePadding } from "../../ui/Page";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import PageList from "../shared/PageList";
import AddSessionDialog from "./AddSessionDialog";
import { LongCharts, PeriodCharts } from "./Charts";
import EditSessionDialog from "./EditSessionDialog";
import NoRecords from "./NoRecords";
import PeriodPicker from "./PeriodPicker";
import SessionRow from "./SessionRow";

// In a shorter window, or with large text, Add session scrolls with the page.
const ROOM_FOR_BAR = 540;

function SessionsHeading({ count, range }) {
  return (
    <View style={styles.heading}>
      <Words kind="heading">Sessions</Words>
      <Words kind="small">
        {count > 0
          ? "Tap one to change or delete it."
          : `No sessions in this ${range}.`}
      </Words>
    </View>
  );
}

export default function Records() {
  const list = useRef(null);
  const [edited, setEdited] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const paging = usePeriod();
  const { period, today } = paging;
  const records = useRecords(period, today);
  const subjects = useSubjectTotals(period, records);
  const { isLoaded, isEmpty } = records;
  const { listed, only, find } = subjects;
  const hasRecords = isLoaded && !isEmpty;
  // A day's few sessions come before the longer view; a month's many would bury it.
  const isDay = period.range === "day";

  const overlapping = useMemo(
    () =>
      overlappingIds(
        records.listed.map(({ session }) => session),
        records.now,
      ),
    [records.listed, records.now],
  );
  const padding = usePagePadding();
  const { height, fontScale } = useWindowDimensions();
  const hasBar = height / fontScale >= ROOM_FOR_BAR;
  const addButton = (
    <Button label="Add session" icon="add" onPress={() => setIsAdding(true)} />
  );

  function show(range, date) {
    paging.show(range, date);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const charts = { period, records, subjects, onShow: show };
  const pageKey = period.range + period.firstDate;
  // They are about the goal, which no one subject has.
  const longCharts = isLoaded && !only && <LongCharts {...charts} />;
  return (
    <>
      <PageList
        ref={list}
        data={listed}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item: { session, date }, index }) => (
          <SessionRow
            session={session}
            subject={find(session.subject).name}
            heading={
              !isDay &&
              date !== listed[index - 1]?.date &&
              nameOfDay(date, today)
            }
            isOverlapping={overlapping.has(session.id)}
            onEdit={setEdited}
          />
        )}
        ListHeaderComponent={
          <View style={styles.cards}>
            <PeriodPicker
              paging={paging}
              hasEarlier={!isEmpty && records.hasEarlier}
            />
            {!hasBar && addButton}
            <View key={pageKey} style={styles.cards}>
              {hasRecords ? (
                <PeriodCharts {...charts} />
              ) : (
                <NoRecords records={records} />
              )}
              {!isDay && longCharts}
              {hasRecords && (
                <SessionsHeading count={listed.length} range={period.range} />
              )}
            </View>
          </View>
        }
        ListFooterComponent={
          <View key={pageKey} style={[styles.cards, styles.footer]}>
            {isDay && longCharts}
          </View>
        }
      />
      {hasBar && (
        <View
          style={[
            styles.bar,
            { paddingBottom: padding.paddingBottom - SPACING.large },
          ]}
        >
          {addButton}
        </View>
      )}
      {isAdding && (
        <AddSessionDialog
          date={period.lastDate}
          subject={only?.name}
          onAdded={paging.showAround}
          onClose={() => setIsAdding(false)}
        />
      )}
      {edited && (
        <EditSessionDialog session={edited} onClose={() => setEdited(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.small },
  heading: { paddingBottom: SPACING.small, paddingTop: SPACING.large },
  bar: { paddingHorizontal: SPACING.large, paddingTop: SPACING.small },
  footer: { paddingTop: SPACING.section },
});
