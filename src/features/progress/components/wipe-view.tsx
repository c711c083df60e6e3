import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../../../components/layout";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import { clamp } from "../../../core/measure/geometry";
import type { Size } from "../../../core/model/primitives";
import { RADII, SIZES } from "../../../theme/tokens";
import type { ViewComparison } from "../domain/comparison";
import { PhotoPane } from "./photo-pane";
import { WipeSurface } from "./wipe-surface";

const STEP_PERCENT = 2;
const DIVIDER_WIDTH = 2;

/** Shows the earlier photo left of a movable divider and the later one right of it. */
export function WipeView({ view, size }: { readonly view: ViewComparison; readonly size: Size }) {
  const [percent, setPercent] = useState(50);
  const dividerX = (size.width * percent) / 100;
  return (
    <WipeSurface
      label="Wipe between before and after"
      size={size}
      percent={percent}
      stepPercent={STEP_PERCENT}
      onChange={(nextPercent) => setPercent(clamp(nextPercent, 0, 100))}
    >
      <View style={LAYOUT.overlay}>
        <PhotoPane view={view} stage="after" {...size} />
        <View style={[styles.clip, { width: dividerX }]}>
          <PhotoPane view={view} stage="before" {...size} />
        </View>
        <View style={[styles.divider, { left: dividerX - DIVIDER_WIDTH / 2 }]}>
          <View style={styles.handle}>
            <ChevronsLeftRight size={SIZES.icon} color={OVERLAY_COLORS.outline} />
          </View>
        </View>
      </View>
    </WipeSurface>
  );
}

const styles = StyleSheet.create({
  clip: { position: "absolute", top: 0, bottom: 0, left: 0, overflow: "hidden" },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: DIVIDER_WIDTH,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: OVERLAY_COLORS.reference,
  },
  handle: {
    bottom: "18%",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.reference,
  },
});
