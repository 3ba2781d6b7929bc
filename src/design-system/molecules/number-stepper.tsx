import clamp from "lodash/clamp";
import { type ReactNode, useEffect, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "../atoms/icon";
import { TouchTarget } from "../atoms/touch-target";
import { useThemedStyles } from "../theme/use-themed-styles";
import {
  type ColorTokens,
  durationsMs,
  opacities,
  radii,
  spacing,
} from "../tokens";

type NumberStepperProps = {
  /** An integer, as are `min`, `max` and `step`. */
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  decrementLabel: string;
  incrementLabel: string;
  disabled?: boolean;
  /** The formatted value, shown between the buttons. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A press changes `value` by one step, and a held press repeats. */
export function NumberStepper({
  value,
  min,
  max,
  step = 1,
  onChange,
  decrementLabel,
  incrementLabel,
  disabled = false,
  children,
  style,
}: NumberStepperProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.stepper, style]}>
      <StepButton
        icon="remove"
        label={decrementLabel}
        disabled={disabled || value <= min}
        value={value}
        getNextValue={(current) => clamp(current - step, min, max)}
        onChange={onChange}
      />
      <View accessible style={styles.value}>
        {children}
      </View>
      <StepButton
        icon="add"
        label={incrementLabel}
        disabled={disabled || value >= max}
        value={value}
        getNextValue={(current) => clamp(current + step, min, max)}
        onChange={onChange}
      />
    </View>
  );
}

type StepButtonProps = {
  icon: "add" | "remove";
  label: string;
  disabled: boolean;
  value: number;
  getNextValue: (value: number) => number;
  onChange: (value: number) => void;
};

function StepButton({
  icon,
  label,
  disabled,
  value,
  getNextValue,
  onChange,
}: StepButtonProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  // A button that is disabled or unmounted while held may get no press-out event.
  useEffect(() => {
    if (!disabled) {
      return () => clearInterval(repeatTimer.current);
    }
  }, [disabled]);

  function stopRepeating(): void {
    clearInterval(repeatTimer.current);
  }

  function startRepeating(): void {
    stopRepeating();
    let repeatedValue = getNextValue(value);
    onChange(repeatedValue);
    repeatTimer.current = setInterval(() => {
      repeatedValue = getNextValue(repeatedValue);
      onChange(repeatedValue);
    }, durationsMs.holdRepeat);
  }

  return (
    <TouchTarget
      aria-label={label}
      disabled={disabled}
      delayLongPress={durationsMs.holdDelay}
      onPress={() => onChange(getNextValue(value))}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} />
    </TouchTarget>
  );
}

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    value: { flexGrow: 1, flexShrink: 1, minWidth: 72, alignItems: "center" },
    button: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.control,
      backgroundColor: colors.control,
    },
    disabled: { opacity: opacities.disabled },
  });
