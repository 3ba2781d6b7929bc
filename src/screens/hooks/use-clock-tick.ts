import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";

/**
 * Renders the caller every `intervalMs` while its screen is focused, for text that depends on
 * `Date.now()` or `performance.now()`. Null pauses it.
 */
export function useClockTick(intervalMs: number | null): void {
  const isFocused = useIsFocused();
  const [, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isFocused || intervalMs === null) return;
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [isFocused, intervalMs]);
}
