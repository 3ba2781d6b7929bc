import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useColorTokens, useToneColors } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";

const VIEW_WIDTH = 96;
const VIEW_HEIGHT = 120;
const CUP = "M14 54l6 54q1 8 9 8h38q8 0 9-8l6-54";
const SURFACES = {
  rinse: "M16 74q8-9 16-2t16 0t16-2t16 2",
  place: "M16 72h64",
};
const LIQUID_BOTTOM = "L76 108q-1 8-9 8H29q-8 0-9-8Z";
const DROPS =
  "M24 30q5 7 5 10a5 5 0 0 1-10 0q0-3 5-10ZM36 14q4 5 4 8a4 4 0 0 1-8 0q0-3 4-8Z";
const DOWN_ARROW = "M74 18v22m-7-7l7 7l7-7";

type ProbeIllustrationProps = {
  action: "rinse" | "place";
  probe: Probe;
  height: number;
};

/** A probe in a cup: tilted in moving water, or upright in the solution. */
export function ProbeIllustration({
  action,
  probe,
  height,
}: ProbeIllustrationProps): ReactElement {
  const colors = useColorTokens();
  const isRinse = action === "rinse";
  const liquid = useToneColors(isRinse ? "temperature" : probe);
  const probeColors = useToneColors(probe);
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path d={`${SURFACES[action]}${LIQUID_BOTTOM}`} fill={liquid.fill} />
        <G
          fill="none"
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={SURFACES[action]} stroke={liquid.foreground} />
          <Path d={CUP} stroke={colors.textSubdued} />
          {isRinse ? (
            <Path d={DROPS} fill={liquid.foreground} />
          ) : (
            <Path d={DOWN_ARROW} stroke={liquid.foreground} />
          )}
        </G>
        <G transform={isRinse ? "rotate(14 48 80)" : undefined}>
          <Rect
            x={43}
            y={84}
            width={10}
            height={18}
            rx={5}
            fill={probeColors.foreground}
          />
          <Path
            d="M46.5 2h3v12H53q4 0 4 4v20h-3v52H42V38h-3V18q0-4 4-4h3.5Z"
            fill={colors.textPrimary}
          />
          <Rect
            x={39}
            y={28}
            width={18}
            height={5}
            fill={probeColors.foreground}
          />
        </G>
      </Svg>
    </View>
  );
}
