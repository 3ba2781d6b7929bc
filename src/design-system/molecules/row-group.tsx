import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "../atoms/divider";
import { Footnote } from "../atoms/footnote";
import { SectionLabel } from "../atoms/section-label";
import { Surface } from "../atoms/surface";
import { spacing } from "../tokens";

type RowGroupProps = { label?: string; footnote?: string; children: ReactNode };

/** A card with a divider between its direct children. */
export function RowGroup({
  label,
  footnote,
  children,
}: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Surface style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Surface>
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { paddingVertical: spacing.xs },
});
