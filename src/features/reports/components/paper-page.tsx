import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../../components/use-layout-size";
import type { Drawing } from "../../../core/drawing/drawing";
import { DrawingSvg } from "../../../core/drawing/drawing-svg";
import { PAPER_PALETTE, RULE_COLOR } from "../domain/paper";

interface PaperPageProps {
  /** The accessible name. */
  readonly label: string;
  readonly drawing: Drawing;
}

/** Shows a page of an export at the width of its parent. */
export const PaperPage = memo(function PaperPage({ label, drawing }: PaperPageProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View accessible role="img" aria-label={label} style={styles.page}>
      <View style={{ aspectRatio: drawing.width / drawing.height }} onLayout={handleLayout}>
        {size && <DrawingSvg drawing={drawing} width={size.width} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    overflow: "hidden",
    borderRadius: 4,
    borderWidth: 1,
    borderColor: RULE_COLOR,
    backgroundColor: PAPER_PALETTE.card,
  },
});
