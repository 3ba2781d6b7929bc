import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, type IconGlyph, spacing } from "@/design-system";

type StatementRowProps = { icon: IconGlyph; title: string; body: string };

/** A titled paragraph in a `RowGroup`. */
export function StatementRow({
  icon,
  title,
  body,
}: StatementRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color="positive" />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textSubdued">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap, paddingVertical: spacing.gap },
  text: { flex: 1, gap: spacing.xs },
});
