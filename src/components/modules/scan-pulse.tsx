import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Icon, radii, sizes, useColorTokens } from "@/design-system";

const PULSE_DURATION_MS = 1200;
const MAX_DIAMETER = 236;
const WINDOW_HEIGHT_SHARE = 0.26;

/** Rings that pulse while `isActive`. Reanimated leaves them still under Reduce Motion. */
export function ScanPulse({ isActive }: { isActive: boolean }): ReactElement {
  const { temperatureFill } = useColorTokens();
  const windowHeight = useWindowDimensions().height;
  const size = Math.min(MAX_DIAMETER, windowHeight * WINDOW_HEIGHT_SHARE);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.get() }] }),
    [scale],
  );

  useEffect(() => {
    if (!isActive) return;
    scale.set(1);
    scale.set(
      withRepeat(withTiming(0.92, { duration: PULSE_DURATION_MS }), -1, true),
    );
    return () => cancelAnimation(scale);
  }, [isActive, scale]);

  const ring = [styles.ring, { backgroundColor: temperatureFill }];
  return (
    <View aria-hidden style={[styles.area, { width: size, height: size }]}>
      <Animated.View style={[ring, styles.outerRing, pulseStyle]} />
      <Animated.View style={[ring, styles.middleRing, pulseStyle]} />
      <View style={[ring, styles.innerRing]} />
      <Icon name="bluetooth-searching" size={sizes.iconLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", borderRadius: radii.round },
  outerRing: { width: "100%", height: "100%", opacity: 0.22 },
  middleRing: { width: "75%", height: "75%", opacity: 0.45 },
  innerRing: { width: "50%", height: "50%" },
});
