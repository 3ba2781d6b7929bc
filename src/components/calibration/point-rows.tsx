import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, ListRow } from "@/design-system";
import type {
  CalibrationPoint,
  Probe,
} from "@/domain/calibration/calibration-record";
import { useCalibrationFormat } from "./use-calibration-format";

export function CapturedPointRow({
  probe,
  point,
}: {
  probe: Probe;
  point: CalibrationPoint;
}): ReactElement {
  const { t } = useTranslation();
  const { formatReference, formatVoltage } = useCalibrationFormat(probe);
  return (
    <ListRow
      icon="check"
      iconTone="positive"
      title={formatReference(point.reference)}
      detail={t("calibration.measure.captured", {
        voltage: formatVoltage(point.mv),
      })}
    />
  );
}

type SolutionRowProps = {
  probe: Probe;
  reference: number;
  disabled: boolean;
  onEdit: () => void;
};

export function SolutionRow({
  probe,
  reference,
  disabled,
  onEdit,
}: SolutionRowProps): ReactElement {
  const { t } = useTranslation();
  const solution = useCalibrationFormat(probe).formatSolution(reference);
  return (
    <ListRow
      icon="science"
      iconTone={probe}
      title={solution}
      detail={t("calibration.referenceInput.rowDetail")}
      accessibilityLabel={t("calibration.referenceInput.rowLabel", {
        solution,
      })}
      trailing={<Icon name="edit" color="textSubdued" />}
      disabled={disabled}
      onPress={onEdit}
    />
  );
}
