import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { getMsUntilMidnight } from "../domain/daily-tip";

/** Returns a time within the current local day, and re-renders at midnight. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());

  useEffect(() => {
    const refreshToday = () => setToday(new Date());
    const timeoutId = setTimeout(refreshToday, getMsUntilMidnight(today));
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener("change", refreshToday);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [today]);

  return today;
}
