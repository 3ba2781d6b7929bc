import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SolutionRow } from "@/components/calibration/point-rows";
import { ReferenceSheet } from "@/components/calibration/reference-sheet";
import {
  Button,
  ListRow,
  OptionList,
  RowGroup,
  ToggleSwitch,
} from "@/design-system";
import {
  listSolutions,
  replaceReference,
  type Solution,
} from "@/domain/calibration/calibration-plan";
import type { Probe } from "@/domain/calibration/calibration-record";
import {
  StartBlockedNotice,
  useStartBlockReason,
} from "../start-blocked-notice";
import { useProbeSummary } from "../use-calibration-history";
import { useCalibrationStart } from "./use-calibration-start";
import { WizardLayout } from "./wizard-layout";

const POINT_COUNT_KEYS = ["one", "two", "three"] as const;
const DEFAULT_POINT_COUNT = 2;

export function SetupStep({ probe }: { probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const { isStarting, startCalibration } = useCalibrationStart();
  const isBlocked = useStartBlockReason() !== null;
  const wasCalibrated = useProbeSummary(probe).calibratedAt !== null;
  const [allSolutions, setAllSolutions] = useState(() => listSolutions(probe));
  const [pointCount, setPointCount] = useState(DEFAULT_POINT_COUNT);
  const [isNewProbe, setIsNewProbe] = useState(false);
  const [editedSolution, setEditedSolution] = useState<Solution | null>(null);
  const solutions = allSolutions.slice(0, pointCount);
  const pointCountOptions = POINT_COUNT_KEYS.slice(0, allSolutions.length).map(
    (key, index) => ({
      value: index + 1,
      label: t(`calibration.setup.points.${key}.label`),
      detail: t(`calibration.setup.points.${key}.detail`),
    }),
  );

  return (
    <WizardLayout
      probe={probe}
      pointCount={pointCount}
      stepIndex={0}
      footer={
        <Button
          label={t("calibration.setup.start")}
          disabled={isBlocked}
          isLoading={isStarting}
          onPress={() => startCalibration({ probe, solutions, isNewProbe })}
        />
      }
    >
      <StartBlockedNotice />
      <RowGroup label={t("calibration.setup.modeLabel")}>
        <OptionList
          accessibilityLabel={t("calibration.setup.modeLabel")}
          options={pointCountOptions}
          value={pointCount}
          onChange={setPointCount}
        />
      </RowGroup>
      <RowGroup
        label={t("calibration.setup.suppliesLabel")}
        footnote={t("calibration.setup.suppliesFootnote")}
      >
        {solutions.map((solution) => (
          <SolutionRow
            key={solution.nominal}
            probe={probe}
            reference={solution.reference}
            disabled={isStarting}
            onEdit={() => setEditedSolution(solution)}
          />
        ))}
        <ListRow
          icon="water-drop"
          iconTone="temperature"
          title={t("calibration.setup.rinseWater")}
          detail={t("calibration.setup.rinseWaterDetail")}
        />
      </RowGroup>
      {wasCalibrated && (
        <RowGroup>
          <ListRow
            title={t("calibration.setup.newProbe")}
            detail={t("calibration.setup.newProbeDetail")}
            trailing={
              <ToggleSwitch
                accessibilityLabel={t("calibration.setup.newProbe")}
                value={isNewProbe}
                onValueChange={setIsNewProbe}
              />
            }
          />
        </RowGroup>
      )}
      {editedSolution && (
        <ReferenceSheet
          probe={probe}
          solution={editedSolution}
          onSave={(solution) =>
            setAllSolutions(replaceReference(allSolutions, solution))
          }
          onClose={() => setEditedSolution(null)}
        />
      )}
    </WizardLayout>
  );
}
