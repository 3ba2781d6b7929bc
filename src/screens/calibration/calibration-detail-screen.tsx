import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_APPEARANCES } from "@/components/calibration/calibration-appearance";
import { CommitResultTiles } from "@/components/calibration/commit-result-tiles";
import { CapturedPointRow } from "@/components/calibration/point-rows";
import { ProbeHealthCard } from "@/components/calibration/probe-health-card";
import {
  EmptyState,
  ListRow,
  Notice,
  RowGroup,
  ScreenLayout,
} from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import type { StackScreenProps } from "@/navigation/routes";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useCalibrationHistory } from "./use-calibration-history";

export function CalibrationDetailScreen({
  route,
}: StackScreenProps<"CalibrationDetail">): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const { appendUnit, formatValue } = useSensorFormat("temp");
  const { nickname } = useSavedModule();
  const history = useCalibrationHistory();
  const record = history.find(({ id }) => id === route.params.calibrationId);

  if (!record) {
    return (
      <ScreenLayout
        header={
          <StackHeader
            title={t("calibration.detail.genericTitle")}
            subtitle={nickname}
          />
        }
      >
        <EmptyState
          icon="search-off"
          title={t("calibration.detail.missingTitle")}
          body={t("calibration.detail.missingBody")}
        />
      </ScreenLayout>
    );
  }

  const { probe, status, points, tempC } = record;
  const title = t("calibration.detail.title", {
    probe: t(`readings.sensor.${probe}`),
  });
  return (
    <ScreenLayout header={<StackHeader title={title} subtitle={nickname} />}>
      <Notice
        {...STATUS_APPEARANCES[status]}
        title={t(`calibration.status.${status}`)}
        body={t(`calibration.detail.explanation.${status}`)}
      />
      <CommitResultTiles record={record} />
      <ProbeHealthCard record={record} history={history} />
      <RowGroup>
        <ListRow
          title={t("calibration.detail.date")}
          value={formatMoment(record.completedAt, Date.now())}
        />
        <ListRow
          title={t("calibration.detail.mode")}
          value={t(`calibration.mode.${record.mode}`)}
        />
        {tempC !== null && (
          <ListRow
            title={t("calibration.detail.temperature")}
            value={appendUnit(formatValue(tempC))}
          />
        )}
      </RowGroup>
      {points.length > 0 && (
        <RowGroup label={t("calibration.detail.pointsLabel")}>
          {points.map((point) => (
            <CapturedPointRow
              key={point.reference}
              probe={probe}
              point={point}
            />
          ))}
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
