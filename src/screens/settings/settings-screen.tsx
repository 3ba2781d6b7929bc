import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, RowGroup, ScreenLayout } from "@/design-system";
import { SENSORS } from "@/domain/readings/sensor";
import { StackHeader } from "@/screens/common/stack-header";
import { ReadingLogGroup } from "@/screens/history/reading-log-group";
import { DefaultTargetRow } from "./default-target-row";
import { DisplayGroup } from "./display-group";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={<StackHeader leadingKind="close" title={t("settings.title")} />}
    >
      <DisplayGroup />
      <RowGroup
        label={t("settings.defaultTargets.label")}
        footnote={t("settings.defaultTargets.footnote")}
      >
        {SENSORS.map((sensor) => (
          <DefaultTargetRow key={sensor} sensor={sensor} />
        ))}
      </RowGroup>
      <ReadingLogGroup />
      <RowGroup>
        <ListRow
          title={t("settings.about.row")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
