import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import {
  useKnownSubjects,
  useShownSubject,
} from "../../hooks/shared/useSubjects";
import { subjectKey } from "../../rules/subjects/subject";
import { closeSheet } from "../../stores/navigation/navigationStore";
import {
  addSubjects,
  chooseSubject,
} from "../../stores/subjects/subjectsStore";
import Button from "../../ui/Button";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import EditSubjectDialog from "./EditSubjectDialog";
import NewSubject from "./NewSubject";
import SubjectRow from "./SubjectRow";

function choose(name) {
  chooseSubject(name);
  closeSheet();
}

function PutAway({ subjects }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.rows}>
      <Button
        label={`${isOpen ? "Hide" : "Show"} ${subjects.length} put away`}
        look="link"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        subjects.map(({ name }) => (
          <SubjectRow
            key={name}
            text={name}
            label={`Bring back ${name}`}
            icon="arrow-undo"
            onPress={() => addSubjects([name])}
          />
        ))}
    </View>
  );
}

export default function Subjects() {
  const known = useKnownSubjects();
  const shownKey = subjectKey(useShownSubject());
  const [editedName, setEditedName] = useState(null);
  const offered = known.filter(({ isPutAway }) => !isPutAway);
  const putAway = known.filter(({ isPutAway }) => isPutAway);
  return (
    <>
      {offered.length > 0 || shownKey ? (
        <View style={styles.rows}>
          {offered.map(({ name }) => (
            <SubjectRow
              key={name}
              text={name}
              isChosen={subjectKey(name) === shownKey}
              onPress={() => choose(name)}
            >
              <GlyphButton
                label={`Edit ${name}`}
                icon="pencil"
                color={COLORS.quietText}
                onPress={() => setEditedName(name)}
              />
            </SubjectRow>
          ))}
          <SubjectRow
            text="No subject"
            isChosen={!shownKey}
            onPress={() => choose(null)}
          />
        </View>
      ) : (
        <Words kind="small">
          Name what you work on, and Records adds up your time for each.
          Campmates never see it.
        </Words>
      )}
      <View style={styles.rows}>
        <NewSubject onAdded={choose} />
      </View>
      {putAway.length > 0 && <PutAway subjects={putAway} />}
      {editedName && (
        <EditSubjectDialog
          name={editedName}
          others={known.filter(({ name }) => name !== editedName)}
          onClose={() => setEditedName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.small } });
