import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useModuleServices } from "@/composition/services-context";
import { Button, TextField } from "@/design-system";
import { parseNumberInput } from "@/domain/common/number-input";
import { getVolumeRange } from "@/domain/dosing/advice/pump-flow";
import type { Pump } from "@/domain/dosing/dose-event";
import { isInRange } from "@/domain/readings/sensor";
import { useFormatters } from "@/i18n/locale-provider";
import { DiscardGuard } from "@/screens/common/discard-guard";
import { PumpFlowStepLayout } from "./pump-flow-step-layout";

type VolumeStepProps = {
  pump: Pump;
  runSec: number;
  onRepeat: () => void;
  onSaved: () => void;
};

export function VolumeStep({
  pump,
  runSec,
  onRepeat,
  onSaved,
}: VolumeStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { settings } = useModuleServices().doseAdvisor;
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);

  const saveFlowRate = async (): Promise<void> => {
    const parsed = parseNumberInput(text, "decimal");
    if (!parsed.isValid) {
      return setError(t(`common.numberProblem.${parsed.problem}`));
    }
    const range = getVolumeRange(runSec);
    if (!isInRange(parsed.value, range)) {
      return setError(
        t("dosing.flow.volume.outOfRange", {
          seconds: runSec,
          min: formatNumber(range.min, 3, 0),
          max: formatNumber(range.max),
        }),
      );
    }
    await settings
      .updateSettings({ flowRateMlPerSec: { [pump]: parsed.value / runSec } })
      .then(onSaved, () => setError(t("common.saveFailed")));
  };

  return (
    <PumpFlowStepLayout
      pump={pump}
      step={3}
      title={t("dosing.flow.volume.title")}
      body={t("dosing.flow.volume.body", { seconds: runSec })}
      footer={<Button label={t("common.save")} onPress={saveFlowRate} />}
    >
      <TextField
        label={t("dosing.flow.volume.label")}
        suffix={t("dosing.flow.volume.unit")}
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        error={error}
        onSubmitEditing={saveFlowRate}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
      />
      {text === "" && (
        <Button
          variant="surface"
          icon="replay"
          label={t("dosing.flow.volume.runAgain")}
          onPress={onRepeat}
        />
      )}
      <DiscardGuard hasChanges={text !== ""} />
    </PumpFlowStepLayout>
  );
}
