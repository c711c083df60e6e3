import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { clamp } from "../../../core/measure/geometry";
import { SPACING } from "../../../theme/tokens";
import { AreaFilter } from "../components/area-filter";
import { ExerciseTile } from "../components/exercise-tile";
import { WarningSignsButton } from "../components/warning-signs-button";
import { type AreaChoice, filterExercises } from "../domain/exercises";

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

export function ExercisesScreen() {
  const [area, setArea] = useState<AreaChoice>("all");
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  return (
    <Screen
      isTab
      title="Exercises"
      headerActions={<WarningSignsButton compact />}
      scrollable={false}
    >
      <View style={[CONTENT_STYLE, styles.filter]}>
        <AreaFilter value={area} onChange={setArea} />
      </View>
      <FlatList
        key={`${area}-${columnCount}`}
        data={filterExercises(area)}
        numColumns={columnCount}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[CONTENT_STYLE, styles.grid]}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <ExerciseTile exercise={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, paddingBottom: SPACING.sm },
  grid: { paddingTop: 0, paddingHorizontal: SPACING.lg - SPACING.xs },
  cell: { padding: SPACING.xs },
});
