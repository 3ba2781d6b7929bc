import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { opacities, sizes } from "../tokens";

type TouchTargetProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, the minimum size and pressed feedback. */
export function TouchTarget({
  style,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
});
