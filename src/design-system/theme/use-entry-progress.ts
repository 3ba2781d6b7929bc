import { useEffect } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { durationsMs } from "../tokens";

/** Animates from 0 to 1 on mount. Reanimated skips the animation under Reduce Motion. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationsMs.normal,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return progress;
}
