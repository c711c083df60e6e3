import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import type { Size } from "../../../core/model/primitives";

export interface WipeSurfaceProps {
  readonly label: string;
  readonly size: Size;
  /** The divider's distance from the left edge, from 0 to 100. */
  readonly percent: number;
  /** The change for one key press or screen-reader swipe. */
  readonly stepPercent: number;
  /** `percent` can lie outside 0 to 100. */
  onChange(percent: number): void;
  readonly children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A drag belongs to the page's scroll view until it has moved this far sideways. */
const ACTIVATION_DISTANCE = 6;

/** Makes its whole area a horizontal slider. */
export function WipeSurface(props: WipeSurfaceProps) {
  const { label, size, percent, stepPercent, onChange, children } = props;
  const moveDivider = ({ x }: { x: number }) => onChange((100 * x) / size.width);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("wipe-pan")
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(moveDivider),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(moveDivider),
  );

  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // `role="slider"` does not set the trait that VoiceOver needs.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(percent)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onChange(percent + (actionName === "increment" ? stepPercent : -stepPercent))
          }
          style={size}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
