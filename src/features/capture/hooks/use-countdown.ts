import { useEffect, useEffectEvent, useState } from "react";

/** A self-timer that calls `onFinish` at zero. Unmounting cancels it. */
export function useCountdown(onFinish: () => void) {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timeoutId = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) finishCountdown();
    }, 1000);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: (seconds: number) =>
      seconds === 0 ? onFinish() : setRemainingSeconds(seconds),
    cancelCountdown: () => setRemainingSeconds(0),
  };
}
