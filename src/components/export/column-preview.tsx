import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pill, RowGroup, spacing } from "@/design-system";

export function ColumnPreview({
  columns,
}: {
  columns: { header: string }[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup
      label={t("dataExport.columnsLabel")}
      footnote={t("dataExport.footnote")}
    >
      <View accessible style={styles.headers}>
        {columns.map(({ header }) => (
          <Pill key={header} label={header} />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  headers: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    paddingVertical: spacing.gap,
  },
});
