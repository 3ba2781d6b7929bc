import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import type { PromptResult } from "@/components/common/use-text-form";
import {
  getReferenceRange,
  normalizeReference,
  type Solution,
} from "@/domain/calibration/calibration-plan";
import type { Probe } from "@/domain/calibration/calibration-record";
import { parseNumberInput } from "@/domain/common/number-input";
import { useCalibrationFormat } from "./use-calibration-format";

type ReferenceSheetProps = {
  probe: Probe;
  solution: Solution;
  onSave: (solution: Solution) => void;
  onClose: () => void;
};

export function ReferenceSheet({
  probe,
  solution: { nominal, reference },
  onSave,
  onClose,
}: ReferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatReferenceNumber } = useCalibrationFormat(probe);
  const range = getReferenceRange(probe, nominal);
  const limits = {
    min: formatReferenceNumber(range.min),
    max: formatReferenceNumber(range.max),
  };

  const parseReference = (text: string): PromptResult<number> => {
    const parsed = parseNumberInput(text, "decimal");
    if (!parsed.isValid) {
      return { error: t(`common.numberProblem.${parsed.problem}`) };
    }
    const value = normalizeReference(probe, nominal, parsed.value);
    return value === null
      ? { error: t("calibration.referenceInput.outOfRange", limits) }
      : { value };
  };

  return (
    <TextPromptSheet
      title={t("calibration.referenceInput.title")}
      field={{
        label: t(`calibration.referenceInput.label.${probe}`),
        hint: t("calibration.referenceInput.hint", limits),
        suffix: probe === "ec" ? t("readings.unit.mScm") : undefined,
        inputMode: "decimal",
      }}
      initialText={formatReferenceNumber(reference)}
      parseText={parseReference}
      onSave={async (value) => onSave({ nominal, reference: value })}
      onClose={onClose}
    />
  );
}
