import { type ReactElement, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, ListRow, RowGroup, ScreenLayout } from "@/design-system";
import type { StackScreenProps } from "@/navigation/routes";
import { ProbeHealthRow } from "@/screens/calibration/probe-health-row";
import {
  useSavedModule,
  useTargetBands,
} from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { StackHeader } from "@/screens/modules/stack-header";
import { HistorySection } from "./history-section";
import { LiveReadingHeadline } from "./live-reading-headline";

export function ReadingDetailScreen({
  navigation,
  route,
}: StackScreenProps<"ReadingDetail">): ReactElement {
  const { t } = useTranslation();
  const { hardwareId, sensor } = route.params;
  const { nickname, targetBands } = useSavedModule();
  const format = useSensorFormat(sensor);
  const band = format.appendUnit(format.formatBand(useTargetBands()[sensor]));

  // From iOS 26 a swipe anywhere goes back, which would take over a drag on the chart.
  useLayoutEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={t("history.title", {
            nickname,
            sensor: t(`readings.sensor.${sensor}`),
          })}
          trailing={
            <IconButton
              icon="ios-share"
              accessibilityLabel={t("history.export")}
              onPress={() => navigation.navigate("Export", { hardwareId })}
            />
          }
        />
      }
    >
      <LiveReadingHeadline sensor={sensor} />
      <HistorySection sensor={sensor} />
      <RowGroup>
        <ListRow
          icon="eco"
          title={t("readings.target", { band })}
          detail={t(
            `history.targetSource.${targetBands[sensor] ? "own" : "default"}`,
          )}
          onPress={() => navigation.navigate("ModuleTargets", { hardwareId })}
        />
        {sensor !== "temp" && <ProbeHealthRow probe={sensor} />}
      </RowGroup>
    </ScreenLayout>
  );
}
