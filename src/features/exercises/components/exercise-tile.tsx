import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Column } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SPACING } from "../../../theme/tokens";
import { describeCategory, type Exercise } from "../domain/exercise";
import { ExerciseThumbnail } from "./exercise-thumbnail";

export function ExerciseTile({ exercise }: { readonly exercise: Exercise }) {
  const navigation = useNavigation();
  const { card, border } = usePalette();
  return (
    <Touchable
      onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
      style={[styles.tile, { backgroundColor: card, borderColor: border }]}
    >
      <ExerciseThumbnail exercise={exercise} width="100%" aspectRatio={1.15} />
      <Column style={styles.caption}>
        <Text variant="strong">{exercise.title}</Text>
        <Text variant="caption" tone="muted">
          {describeCategory(exercise)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.xs, borderRadius: RADII.card, borderWidth: 1 },
  caption: { padding: SPACING.sm },
});
