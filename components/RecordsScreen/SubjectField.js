import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useKnownSubjects } from "../../hooks/shared/useSubjects";
import { subjectKey } from "../../rules/subjects/subject";
import Button from "../../ui/Button";
import TextField from "../../ui/TextField";

/** A session's subject: typed, or tapped among those in use. Tapping the chosen one clears it. */
export default function SubjectField(props) {
  const offered = useKnownSubjects().filter(({ isPutAway }) => !isPutAway);
  return (
    <View style={styles.spaced}>
      <TextField label="Subject" placeholder="None" {...props} />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.spaced}
        >
          {offered.map(({ name }) => {
            const isChosen = subjectKey(name) === subjectKey(props.value);
            return (
              <Button
                key={name}
                label={name}
                look={isChosen ? "main" : "plain"}
                isChosen={isChosen}
                onPress={() => props.onChangeText(isChosen ? "" : name)}
                style={styles.suggestion}
              />
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.small },
  suggestion: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
});
