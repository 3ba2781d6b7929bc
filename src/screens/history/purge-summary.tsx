import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppServices } from "@/composition/services-context";
import { AppText, ListRow } from "@/design-system";
import type { Purge } from "@/domain/history/reading-retention";

/** How many readings each module would lose, and why. */
export function PurgeSummary({
  purges,
  explanation,
}: {
  purges: Purge[];
  explanation: string;
}): ReactElement {
  const { t } = useTranslation();
  const { savedModules } = useAppServices();
  return (
    <>
      <View>
        {purges.map(({ moduleId, readingCount }) => (
          <ListRow
            key={moduleId}
            title={savedModules.findModule(moduleId)?.nickname ?? moduleId}
            value={t("history.purge.readings", { count: readingCount })}
          />
        ))}
      </View>
      <AppText color="textSubdued">{explanation}</AppText>
    </>
  );
}
