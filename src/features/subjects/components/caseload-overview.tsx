import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { SubjectSummary } from "../../../core/storage/summaries";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../../theme/tokens";
import { SubjectPicker } from "./subject-picker";

interface CaseloadProps {
  readonly subjects: readonly SubjectSummary[];
}

/** Someone who tracks only themselves skips the picker. */
function AssessCard({ subjects }: CaseloadProps) {
  const navigation = useNavigation();
  const { primary, onPrimary } = usePalette();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const onlySubject = subjects.length === 1 ? subjects[0] : undefined;
  const assessSubject = (subjectId: string) => navigation.navigate("NewSession", { subjectId });
  return (
    <>
      <Touchable
        onPress={() => (onlySubject ? assessSubject(onlySubject.id) : setIsPickerOpen(true))}
        style={[styles.assessCard, { backgroundColor: primary }]}
      >
        <IconTile icon={Camera} size={SIZES.touchTarget} />
        <Column fill>
          <Text variant="heading" tone="onPrimary">
            Check posture
          </Text>
          <Text tone="onPrimary">Take or import photos</Text>
        </Column>
        <ArrowRight size={SIZES.icon} color={onPrimary} />
      </Touchable>
      {isPickerOpen && (
        <SubjectPicker onPick={assessSubject} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

export function CaseloadOverview({ subjects }: CaseloadProps) {
  const sessionCount = subjects.reduce((sum, subject) => sum + subject.sessionCount, 0);
  const counters = [
    { label: subjects.length === 1 ? "Person" : "People", count: subjects.length },
    { label: sessionCount === 1 ? "Assessment" : "Assessments", count: sessionCount },
    { label: "With a draft", count: subjects.filter((subject) => subject.hasDraft).length },
  ];
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        {counters.map(({ label, count }) => (
          <Card key={label} accessible style={styles.counter}>
            <Text variant="title">{count}</Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
      <AssessCard subjects={subjects} />
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  assessCard: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
