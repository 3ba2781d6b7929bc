import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { Surface, useColorTokens, useToneColors } from "@/design-system";
import type { Pump } from "@/domain/dosing/dose-event";
import { PUMP_TONES } from "./pump-appearance";

const HEIGHT = 170;
/** In view box units. */
const CUP = { x: 112, width: 96, top: 72, bottom: 156 };

type MeasuringCupIllustrationProps = {
  pump: Pump;
  /** From 0 to 1. */
  fillFraction: number;
};

/** A pump's outlet over a measuring cup. */
export function MeasuringCupIllustration({
  pump,
  fillFraction,
}: MeasuringCupIllustrationProps): ReactElement {
  const colors = useColorTokens();
  const { fill, foreground } = useToneColors(PUMP_TONES[pump]);
  const { x, width, top, bottom } = CUP;
  const levelY = bottom - fillFraction * (bottom - top);
  return (
    <Surface aria-hidden isPadded={false}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 320 ${HEIGHT}`}>
        <Rect
          x={x}
          y={levelY}
          width={width}
          height={bottom - levelY}
          fill={fill}
        />
        <Path d="M150 48q8 11 0 16q-8-5 0-16z" fill={foreground} />
        <G
          fill="none"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={`M${x} ${levelY}h${width}`} stroke={foreground} />
          <Path
            d="M-200 18H132q18 0 18 18"
            stroke={colors.divider}
            strokeWidth={12}
          />
          <Path d="M-200 18H132q18 0 18 18" stroke={foreground} />
          <Path
            d={`M${x - 8} ${top}l8 8V${bottom}h${width}V${top}M196 92h12M190 108h18M196 124h12M190 140h18`}
            stroke={colors.textPrimary}
          />
        </G>
      </Svg>
    </Surface>
  );
}
