import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "@/composition/services-context";
import { ListRow, RowGroup, ToggleSwitch } from "@/design-system";
import { useSettings } from "@/screens/hooks/use-settings";
import { useSaveFailureSnackbar } from "@/screens/settings/use-save-failure-snackbar";
import { RetentionSheet } from "./retention-sheet";

export function ReadingLogGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const showFailure = useSaveFailureSnackbar();
  const logEnabled = useSettings((state) => state.logEnabled);
  const retentionDays = useSettings((state) => state.retentionDays);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const saveLogEnabled = (isEnabled: boolean): Promise<void> =>
    settings.saveSetting("logEnabled", isEnabled).catch(showFailure);

  return (
    <>
      <RowGroup
        label={t("history.log.label")}
        footnote={t(
          logEnabled ? "history.log.footnote" : "history.log.footnoteOff",
        )}
      >
        <ListRow
          title={t("history.log.toggle")}
          trailing={
            <ToggleSwitch
              value={logEnabled}
              onValueChange={saveLogEnabled}
              accessibilityLabel={t("history.log.toggle")}
            />
          }
        />
        <ListRow
          title={t("history.log.keepFor")}
          value={t("history.log.days", { count: retentionDays })}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <RetentionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
