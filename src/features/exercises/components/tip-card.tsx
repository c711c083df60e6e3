import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES, SPACING } from "../../../theme/tokens";
import { getDailyTip } from "../domain/daily-tip";
import { useToday } from "../hooks/use-today";

/** Loads with the first screen, so it must not import the exercise catalogue or the figure. */
export function TipCard() {
  const navigation = useNavigation();
  const { primary } = usePalette();
  const { text, exerciseId } = getDailyTip(useToday());
  return (
    <Card role="region" aria-label="Today's tip">
      <Row gap="md" align="flex-start">
        <IconTile icon={Lightbulb} />
        <Column fill>
          <Text variant="label" tone="muted">
            Today's tip
          </Text>
          <Text>{text}</Text>
          {exerciseId ? (
            <Touchable
              onPress={() => navigation.navigate("ExerciseDetail", { exerciseId })}
              style={styles.link}
            >
              <Text variant="label" tone="primary">
                See the exercise
              </Text>
              <ChevronRight size={16} color={primary} />
            </Touchable>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.md,
  },
});
