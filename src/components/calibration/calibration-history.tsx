import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon, ListRow, RowGroup } from "@/design-system";
import type {
  CalibrationRecord,
  Probe,
} from "@/domain/calibration/calibration-record";
import { assessProbeHealth } from "@/domain/calibration/probe-health";
import { useFormatters } from "@/i18n/locale-provider";
import { STATUS_APPEARANCES } from "./calibration-appearance";
import { useCalibrationFormat } from "./use-calibration-format";

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

type CalibrationHistoryProps = {
  probe: Probe;
  history: CalibrationRecord[];
  onOpen: (calibrationId: string) => void;
};

export function CalibrationHistory({
  probe,
  history,
  onOpen,
}: CalibrationHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const { probeLabel, formatPercent } = useCalibrationFormat(probe);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const records = history.filter((record) => record.probe === probe);
  if (records.length === 0) return null;

  const renderRecord = (record: CalibrationRecord): ReactElement => {
    const { icon, tone } = STATUS_APPEARANCES[record.status];
    const percent = assessProbeHealth(record, history)?.slopePercent ?? null;
    return (
      <ListRow
        key={record.id}
        icon={icon}
        iconTone={tone}
        title={t(`calibration.status.${record.status}`)}
        detail={formatMoment(record.completedAt, Date.now())}
        value={percent === null ? undefined : formatPercent(percent)}
        onPress={() => onOpen(record.id)}
      />
    );
  };

  return (
    <RowGroup label={t("calibration.overview.history", { probe: probeLabel })}>
      {records.slice(0, rowCount).map(renderRecord)}
      {records.length > rowCount && (
        <ListRow
          title={t("calibration.overview.showOlder")}
          trailing={<Icon name="expand-more" color="textSubdued" />}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
