import { ScrollView, StyleSheet } from "react-native";
import { Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SPACING } from "../../../theme/tokens";
import { type AngleSeries, findSample } from "../domain/angle-series";
import { formatSample } from "../domain/video-text";

interface AngleTabsProps {
  readonly seriesList: readonly AngleSeries[];
  readonly selectedKey: string;
  readonly frameIndex: number;
  onSelect(measureKey: string): void;
}

/** Shows each angle's value in one frame, and chooses the angle that the chart shows. */
export function AngleTabs({ seriesList, selectedKey, frameIndex, onSelect }: AngleTabsProps) {
  const { card, border, primary, primaryTint } = usePalette();
  return (
    <ScrollView horizontal contentContainerStyle={styles.grow}>
      <Row role="radiogroup" aria-label="Angle" gap="xs" style={styles.grow}>
        {seriesList.map((series) => {
          const { key, name } = series.measure;
          const isSelected = key === selectedKey;
          const colors = isSelected
            ? { backgroundColor: primaryTint, borderColor: primary }
            : { backgroundColor: card, borderColor: border };
          return (
            <Touchable
              key={key}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(key)}
              style={[styles.tab, styles.grow, colors]}
            >
              <Text variant="caption" tone={isSelected ? "text" : "muted"} numberOfLines={1}>
                {name}
              </Text>
              <Text variant="heading">{formatSample(findSample(series, frameIndex))}</Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tab: {
    minWidth: 76,
    maxWidth: 200,
    paddingHorizontal: SPACING.sm - 2,
    paddingVertical: SPACING.xs,
    alignItems: "center",
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
