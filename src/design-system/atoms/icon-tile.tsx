import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColorNames, useToneColors } from "../theme/tone";
import { radii, sizes } from "../tokens";
import { Icon, type IconGlyph } from "./icon";

type IconTileProps = {
  icon: IconGlyph;
  tone?: Tone;
  /** "large" is the circle above an empty state or a result. */
  size?: "regular" | "large";
};

const filledTones: readonly Tone[] = ["ph", "ec", "temperature"];

export function IconTile({
  icon,
  tone = "neutral",
  size = "regular",
}: IconTileProps): ReactNode {
  const { fill, background } = useToneColors(tone);
  const isFilled = filledTones.includes(tone);
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: isFilled ? fill : background },
      ]}
    >
      <Icon
        name={icon}
        size={size === "large" ? sizes.iconLarge : sizes.icon}
        color={isFilled ? "textPrimary" : toneColorNames[tone].foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  regular: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
  },
  large: {
    width: sizes.iconTileLarge,
    height: sizes.iconTileLarge,
    borderRadius: radii.round,
  },
});
