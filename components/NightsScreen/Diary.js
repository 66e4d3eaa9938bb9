import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useDiary } from "../../hooks/NightsScreen/useDiary";
import { showEarlierNights } from "../../stores/nights/diaryStore";
import TextField from "../../ui/TextField";
import PageList from "../shared/PageList";
import DiaryEnd, { CampsProblem } from "./DiaryEnd";
import Memory from "./Memory";
import MonthHeading from "./MonthHeading";
import NightRow from "./NightRow";

// Fewer than this are quicker read than searched.
const FEWEST_TO_SEARCH = 10;

export default function Diary() {
  const [query, setQuery] = useState("");
  const [unfoldedIds, setUnfoldedIds] = useState([]);
  const diary = useDiary(query);
  const { logs, rows, memory, today, isSearching } = diary;

  function renderRow({ item: { type, month, log, isLast } }) {
    if (type === "month")
      return <MonthHeading {...month} isPlain={isSearching} />;
    return (
      <NightRow
        log={log}
        isLast={isLast}
        isUnfolded={unfoldedIds.includes(log.id)}
        onUnfold={() => setUnfoldedIds([...unfoldedIds, log.id])}
      />
    );
  }

  return (
    <PageList
      data={rows}
      extraData={unfoldedIds}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      tabIndex={0}
      onEndReached={() => showEarlierNights()}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          {(logs?.length >= FEWEST_TO_SEARCH || query !== "") && (
            <TextField
              label="Search your nights"
              placeholder="A word, a name or a month"
              value={query}
              autoCorrect={false}
              returnKeyType="search"
              onChangeText={setQuery}
            />
          )}
          <CampsProblem error={diary.fetchError} />
          {memory && !isSearching && <Memory {...memory} today={today} />}
        </View>
      }
      ListFooterComponent={<DiaryEnd {...diary} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.medium } });
