import { type ReactNode, useRef } from "react";
import { type NativeSyntheticEvent, StyleSheet, View } from "react-native";
import { LAYOUT } from "../../../components/layout";

/** Steps for each key. Home and End overshoot, and the owner clamps. */
const KEY_STEPS: Readonly<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ScrubberProps {
  readonly label: string;
  readonly value: number;
  readonly maxValue: number;
  readonly valueText: string;
  readonly height: number;
  /** `x` is the pointer's distance from the left edge. */
  onScrub(x: number): void;
  onStep(stepCount: number): void;
  readonly children: ReactNode;
}

/** Makes `children` a horizontal slider for touch, mouse, keyboard and screen readers. */
export function Scrubber(props: ScrubberProps) {
  const { label, value, maxValue, valueText, height, onScrub, onStep, children } = props;
  // On Android, `locationX` is wrong once the finger has left the view.
  const leftEdgeX = useRef(0);

  // React Native's type declarations do not list `onKeyDown`.
  const keyboardProps = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const stepCount = KEY_STEPS[event.nativeEvent.key];
      if (stepCount === undefined) return;
      event.preventDefault();
      onStep(stepCount);
    },
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maxValue)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      {...keyboardProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        leftEdgeX.current = pageX - locationX;
        onScrub(locationX);
        // True keeps an Android scroll view from taking over the gesture.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => onScrub(nativeEvent.pageX - leftEdgeX.current)}
      style={{ height, cursor: "pointer" }}
    >
      <View aria-hidden style={[LAYOUT.overlay, styles.content]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { overflow: "hidden", userSelect: "none" } });
