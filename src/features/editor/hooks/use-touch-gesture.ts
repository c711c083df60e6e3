import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { type TouchListener, TouchTracker } from "../domain/touch-tracker";

/** Returns a gesture that feeds its touches to a `TouchTracker`, which calls `listener`. */
export function useTouchGesture(listener: TouchListener) {
  const [tracker] = useState(() => new TouchTracker());
  useLayoutEffect(() => tracker.setListener(listener));
  useEffect(() => () => tracker.cancelTouches(), [tracker]);

  // A pan without a minimum distance claims the touches before a scroll view or back swipe can.
  return useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onTouchesDown((event) => event.changedTouches.forEach((touch) => tracker.addTouch(touch)))
        .onTouchesMove((event) => event.changedTouches.forEach((touch) => tracker.moveTouch(touch)))
        .onTouchesUp((event) => event.changedTouches.forEach((touch) => tracker.removeTouch(touch)))
        .onTouchesCancelled(() => tracker.cancelTouches()),
    [tracker],
  );
}
