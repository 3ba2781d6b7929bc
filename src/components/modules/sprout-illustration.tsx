import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Surface, useColorTokens } from "@/design-system";

const WATER_EDGE = "M-240 184q60-14 120 0t120 0t120 0t120 0t120 0t120 0t120 0";
const MAX_HEIGHT = 300;
const WINDOW_HEIGHT_SHARE = 0.33;

export function SproutIllustration(): ReactElement {
  const colors = useColorTokens();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT, windowHeight * WINDOW_HEIGHT_SHARE);
  return (
    <Surface aria-hidden isPadded={false} style={[styles.frame, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-240 0 834 290"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={`${WATER_EDGE}V290H-240Z`} fill={colors.temperatureFill} />
        <Path
          d={WATER_EDGE}
          fill="none"
          stroke={colors.temperatureLine}
          strokeWidth={2}
        />
        <Path
          d="M167 204c-3 18-17 30-15 56M177 204c-2 24 3 44-1 68M187 204c4 18 19 28 15 52"
          fill="none"
          stroke={colors.textPrimary}
          strokeOpacity={0.75}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d="M177 46c24 22 31 48 26 68 11-9 25-13 42-12-1 26-14 44-34 53h-68c-20-9-33-27-34-53 17-1 31 3 42 12-5-20 2-46 26-68Z"
          fill={colors.ecLine}
        />
        <Path
          d="M143 153h68l-10 48q-1 4-5 4h-38q-4 0-5-4Z"
          fill={colors.textPrimary}
        />
      </Svg>
    </Surface>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
