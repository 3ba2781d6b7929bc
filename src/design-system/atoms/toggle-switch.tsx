import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useColorTokens } from "../theme/color-scheme";
import { durationsMs, opacities, radii, sizes } from "../tokens";
import { TouchTarget } from "./touch-target";

type ToggleSwitchProps = {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  disabled?: boolean;
};

const thumbTravel = sizes.switchWidth - sizes.switchHeight;

/** Moves only when `value` changes, unlike the native switch, which moves on touch. */
export function ToggleSwitch({
  value,
  onValueChange,
  accessibilityLabel,
  disabled = false,
}: ToggleSwitchProps): ReactNode {
  const colors = useColorTokens();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? thumbTravel : 0, {
          duration: durationsMs.fast,
        }),
      },
    ],
  }));

  return (
    <TouchTarget
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.positive : colors.divider },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value
                ? colors.primaryButtonText
                : colors.switchThumbOff,
            },
            thumbPosition,
          ]}
        />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  disabled: { opacity: opacities.disabled },
  track: {
    width: sizes.switchWidth,
    height: sizes.switchHeight,
    padding: (sizes.switchHeight - sizes.switchThumb) / 2,
    borderRadius: radii.round,
  },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.round,
  },
});
