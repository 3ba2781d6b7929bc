import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColorTokens } from "../theme/color-scheme";
import { type Tone, useToneColors } from "../theme/tone";
import { sizes } from "../tokens";
import {
  createLevelPaths,
  type LevelPoint,
  levelPathSize,
} from "./level-paths";

type LevelChartProps = {
  points: readonly LevelPoint[];
  /** "neutral" is the grey of values that are no longer live. */
  tone: Tone;
};

/** Space above y = 1, so that the edge line is not clipped there. */
const topMargin = levelPathSize * 0.04;
const viewBox = `0 ${-topMargin} ${levelPathSize} ${levelPathSize + topMargin}`;

/** A level with a bright edge. It covers its parent, which sets the size. */
export function LevelChart({ points, tone }: LevelChartProps): ReactNode {
  const colors = useColorTokens();
  const { foreground, fill } = useToneColors(tone);
  const { fillPath, edgePath } = createLevelPaths(points);
  const isStale = tone === "neutral";

  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="none"
      >
        <Path d={fillPath} fill={isStale ? colors.staleFill : fill} />
        <Path
          d={edgePath}
          fill="none"
          stroke={isStale ? colors.textSubdued : foreground}
          strokeWidth={sizes.stroke}
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: "absolute", inset: 0, pointerEvents: "none" },
});
