import { type ReactElement, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { formatBandWithUnit } from "@/components/settings/band-text";
import { IconButton, ListRow, RowGroup, ScreenLayout } from "@/design-system";
import { getBandSource } from "@/domain/settings/module-targets";
import type { StackScreenProps } from "@/navigation/routes";
import { ProbeHealthRow } from "@/screens/calibration/probe-health-row";
import { StackHeader } from "@/screens/common/stack-header";
import {
  useSavedModule,
  useTargetBands,
} from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { HistorySection } from "./history-section";
import { LiveReadingHeadline } from "./live-reading-headline";

/** A longer title wraps on a small phone, so its nickname becomes the subtitle. */
const MAX_TITLE_LENGTH = 12;

export function ReadingDetailScreen({
  navigation,
  route,
}: StackScreenProps<"ReadingDetail">): ReactElement {
  const { t } = useTranslation();
  const { hardwareId, sensor } = route.params;
  const module = useSavedModule();
  const format = useSensorFormat(sensor);
  const band = formatBandWithUnit(useTargetBands()[sensor], format);
  const { nickname } = module;
  const sensorName = t(`readings.sensor.${sensor}`);
  const title = t("history.title", { nickname, sensor: sensorName });
  const titles =
    title.length > MAX_TITLE_LENGTH
      ? { title: sensorName, subtitle: nickname }
      : { title };

  // From iOS 26 a swipe anywhere goes back, which would take over a drag on the chart.
  useLayoutEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  return (
    <ScreenLayout
      header={
        <StackHeader
          {...titles}
          trailing={
            <IconButton
              icon="ios-share"
              accessibilityLabel={t("dataExport.title")}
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
          detail={t(`history.targetSource.${getBandSource(module, sensor)}`)}
          onPress={() => navigation.navigate("ModuleTargets", { hardwareId })}
        />
        {sensor !== "temp" && <ProbeHealthRow probe={sensor} />}
      </RowGroup>
    </ScreenLayout>
  );
}
