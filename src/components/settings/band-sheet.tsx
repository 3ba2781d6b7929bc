import isEqual from "lodash/isEqual";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormSheet } from "@/components/common/form-sheet";
import type { SensorFormat } from "@/components/readings/sensor-format";
import { AppText, Button, Notice, spacing } from "@/design-system";
import type { Sensor } from "@/domain/readings/sensor";
import type { TargetBand } from "@/domain/readings/target-band";
import {
  type BandProblems,
  parseBandInput,
} from "@/domain/settings/band-input";
import { BandLimitField } from "./band-limit-field";

type BandSheetProps = {
  title: string;
  body: string;
  sensor: Sensor;
  format: SensorFormat;
  band: TargetBand;
  /** The sheet closes when this resolves, and keeps the text when it rejects. */
  onSave: (band: TargetBand) => Promise<void>;
  resetAction?: { label: string; onReset: () => Promise<void> };
  onClose: () => void;
};

const LIMITS = ["min", "max"] as const;

/** Edits one band in the display unit. Mount it only while it is open. */
export function BandSheet({
  title,
  body,
  sensor,
  format,
  band,
  onSave,
  resetAction,
  onClose,
}: BandSheetProps): ReactElement {
  const { t } = useTranslation();
  const initialTexts = {
    min: format.formatValue(band.min),
    max: format.formatValue(band.max),
  };
  const [texts, setTexts] = useState(initialTexts);
  const [problems, setProblems] = useState<BandProblems>({});
  const [saveState, setSaveState] = useState<"idle" | "saving" | "failed">(
    "idle",
  );
  const hasUnsavedChanges = !isEqual(texts, initialTexts);

  const runWrite = async (write: () => Promise<void>): Promise<void> => {
    setSaveState("saving");
    await write().then(onClose, () => setSaveState("failed"));
  };

  const saveBand = async (): Promise<void> => {
    // Saving an unchanged default would detach a module from later defaults.
    if (!hasUnsavedChanges) return onClose();
    const context = { sensor, unit: format.unit, storedBand: band };
    const result = parseBandInput(texts, context);
    if (!result.isValid) return setProblems(result.problems);
    await runWrite(() => onSave(result.band));
  };

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          isLoading={saveState === "saving"}
          onPress={saveBand}
        />
      }
    >
      {saveState === "failed" ? (
        <Notice
          tone="error"
          icon="error-outline"
          title={t("common.saveFailed")}
        />
      ) : (
        <AppText color="textSubdued">{body}</AppText>
      )}
      <View style={styles.fields}>
        {LIMITS.map((limit) => (
          <BandLimitField
            key={limit}
            limit={limit}
            sensor={sensor}
            format={format}
            value={texts[limit]}
            problem={problems[limit]}
            onSubmitEditing={saveBand}
            onChangeText={(text) => {
              setTexts({ ...texts, [limit]: text });
              setProblems({});
            }}
          />
        ))}
      </View>
      {resetAction && (
        <Button
          label={resetAction.label}
          variant="secondary"
          size="compact"
          disabled={saveState === "saving"}
          onPress={() => runWrite(resetAction.onReset)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.gap },
});
