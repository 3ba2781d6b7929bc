import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useReducer } from "react";

/**
 * Renders the caller every `intervalMs` while its screen is focused, and when the focus returns,
 * for text that depends on `Date.now()` or `performance.now()`. Null pauses it.
 */
export function useClockTick(intervalMs: number | null): void {
  const navigation = useNavigation();
  const [, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null) return;
      const timer = setInterval(incrementTickCount, intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  useEffect(() => {
    if (intervalMs === null) return;
    return navigation.addListener("focus", incrementTickCount);
  }, [intervalMs, navigation]);
}
