import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import * as v from "valibot";

import { SPACING } from "../../constants/spacing";
import { useMe } from "../../hooks/shared/useCampers";
import { COMMENT_LIMITS, CommentSchema } from "../../rules/firewood/firewood";
import { cleanText, visibleLength } from "../../rules/input/text";
import { useAccountStore } from "../../stores/account/accountStore";
import {
  addFirewood,
  keepDraft,
  useFirewoodStore,
} from "../../stores/firewood/firewoodStore";
import {
  closeSheet,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Button from "../../ui/Button";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";
import FootprintCard from "../shared/footprints/FootprintCard";
import { useUnheardQuestion } from "../shared/sessions/UnheardQuestion";

/** One line and one button. Offline there is only the line, which is kept. */
export default function CommentForm({ isInCamp, isOffline }) {
  const me = useMe();
  const minutesThatDay = useTodayStore(({ minutes }) => minutes);
  const draft = useAccountStore(({ draftComment }) => draftComment);
  const { isSending, problem } = useFirewoodStore();
  const today = useClockStore((clock) => clock.today);
  const { question, askFirst } = useUnheardQuestion();
  const [hasTried, setHasTried] = useState(false);
  const { issues, output: comment } = v.safeParse(CommentSchema, draft);
  const isBlank = !cleanText(draft);
  const mistake = (hasTried || !isBlank) && issues?.[0].message;

  async function submit() {
    setHasTried(true);
    if (issues || isOffline) return;
    const runningIds = await askFirst();
    if (!runningIds) return;
    const { openSheets } = useNavigationStore.getState();
    if (!(await addFirewood(comment, runningIds))) return;
    Keyboard.dismiss();
    // The rest of the ceremony is in the scene.
    if (openSheets === useNavigationStore.getState().openSheets) closeSheet();
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Comment"
        placeholder="One line about your day"
        value={draft}
        counter={`${visibleLength(draft)} / ${COMMENT_LIMITS.max}`}
        error={mistake || (problem?.date === today && problem.message)}
        returnKeyType="send"
        onChangeText={keepDraft}
        onSubmitEditing={submit}
      />
      {!isOffline && (
        <Button
          label="Add firewood"
          icon="flame"
          look="fire"
          isBusy={isSending}
          onPress={submit}
        />
      )}
      {!isInCamp && (
        <Words kind="small">
          Only you see it. It stays on this phone and in your backups.
        </Words>
      )}
      {isInCamp && !isBlank && !isOffline && (
        <>
          <Words kind="small">Your camp will see just this:</Words>
          <FootprintCard
            look="preview"
            footprint={{ ...me, minutesThatDay, comment: cleanText(draft) }}
          />
        </>
      )}
      {question}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.small } });
