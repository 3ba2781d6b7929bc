import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "../atoms/divider";
import { OptionRow } from "./option-row";

type OptionListProps<Value> = {
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
};

/** A radio group, for a sheet or a `RowGroup`. */
export function OptionList<Value extends string | number | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {options.map((option, index) => (
        <Fragment key={String(option.value)}>
          {index > 0 && <Divider />}
          <OptionRow
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
