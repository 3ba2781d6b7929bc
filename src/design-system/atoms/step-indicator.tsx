import range from "lodash/range";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import { type Tone, useToneColors } from "../theme/tone";
import { radii, sizes } from "../tokens";

type StepIndicatorProps = {
  stepCount: number;
  /** From 1 to `stepCount`. This step and those before it are coloured. */
  currentStep: number;
  accessibilityLabel: string;
  tone?: Tone;
};

export function StepIndicator({
  stepCount,
  currentStep,
  accessibilityLabel,
  tone = "neutral",
}: StepIndicatorProps): ReactNode {
  const colors = useColorTokens();
  const { foreground } = useToneColors(tone);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={styles.row}
    >
      {range(1, stepCount + 1).map((step) => (
        <View
          key={step}
          style={[
            styles.step,
            {
              backgroundColor:
                step <= currentStep ? foreground : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  step: { flex: 1, height: sizes.stepTrack, borderRadius: radii.round },
});
