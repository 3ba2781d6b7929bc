import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CapturedPointRow } from "@/components/calibration/point-rows";
import { ProbeHealthCard } from "@/components/calibration/probe-health-card";
import { Button, RowGroup } from "@/design-system";
import { assessProbeHealth } from "@/domain/calibration/probe-health";
import { useCalibrationHistory } from "../use-calibration-history";
import type { StepProps } from "./step-props";
import { WizardLayout } from "./wizard-layout";

export function ReviewStep({
  session,
  state: { phase, record },
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useCalibrationHistory();
  const { probe, points } = record;
  const isWorn = assessProbeHealth(record, history)?.grade === "replace";
  const isCommitting = phase === "committing";

  return (
    <WizardLayout
      probe={probe}
      pointCount={points.length}
      stepIndex={points.length + 1}
      title={t(`calibration.review.${isWorn ? "replaceTitle" : "title"}`)}
      body={t(`calibration.review.${isWorn ? "replaceBody" : "body"}`)}
      footer={
        <>
          {isWorn && (
            <Button
              label={t("calibration.review.keepOld")}
              disabled={isCommitting}
              onPress={navigation.goBack}
            />
          )}
          <Button
            label={t(
              `calibration.review.${isWorn ? "commitAnyway" : "commit"}`,
            )}
            variant={isWorn ? "secondary" : "primary"}
            isLoading={isCommitting}
            onPress={() => session.commitCalibration()}
          />
        </>
      }
    >
      <ProbeHealthCard record={record} history={history} />
      <RowGroup>
        {points.map((point) => (
          <CapturedPointRow key={point.reference} probe={probe} point={point} />
        ))}
      </RowGroup>
    </WizardLayout>
  );
}
