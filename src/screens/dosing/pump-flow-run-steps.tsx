import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { MeasuringCupIllustration } from "@/components/dosing/measuring-cup-illustration";
import { RunTimeStepper } from "@/components/dosing/run-time-stepper";
import { useModuleServices } from "@/composition/services-context";
import { Button, Notice, Surface } from "@/design-system";
import {
  DEFAULT_FLOW_RUN_SEC,
  isUsableFlowRun,
  MIN_FLOW_RUN_SEC,
  PRIMING_RUN_SEC,
} from "@/domain/dosing/advice/pump-flow";
import type { DoseEvent, Pump } from "@/domain/dosing/dose-event";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { ReconnectPrompt } from "@/screens/modules/reconnect-prompt";
import { PumpFlowStepLayout } from "./pump-flow-step-layout";
import { useDoseFeedback } from "./use-dose-feedback";

export function PrimingStep({
  pump,
  onNext,
}: {
  pump: Pump;
  onNext: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { runButton, isRunning } = useFlowRun(pump, PRIMING_RUN_SEC);
  // It sits above Run, so that a double tap cannot reach the next step's Run button.
  const nextButton = (
    <Button
      variant="secondary"
      label={t("dosing.flow.prime.next")}
      disabled={isRunning}
      onPress={onNext}
    />
  );
  return (
    <PumpFlowStepLayout
      pump={pump}
      step={1}
      title={t("dosing.flow.prime.title")}
      body={t("dosing.flow.prime.body")}
      footer={
        <>
          {nextButton}
          {runButton}
        </>
      }
    >
      <ReconnectPrompt />
      <Notice
        tone="warning"
        icon="warning-amber"
        title={t("dosing.flow.caution")}
        body={t("dosing.flow.cautionBody")}
      />
      <MeasuringCupIllustration pump={pump} fillFraction={0.12} />
    </PumpFlowStepLayout>
  );
}

export function CollectionStep({
  pump,
  onCollected,
}: {
  pump: Pump;
  onCollected: (runSec: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [runSec, setRunSec] = useState(DEFAULT_FLOW_RUN_SEC);
  const { runButton, isRunning, endedRun } = useFlowRun(pump, runSec);
  useEffect(() => {
    if (endedRun && isUsableFlowRun(endedRun)) onCollected(endedRun.actualSec);
  }, [endedRun, onCollected]);

  return (
    <PumpFlowStepLayout
      pump={pump}
      step={2}
      title={t("dosing.flow.collect.title")}
      body={t("dosing.flow.collect.body")}
      footer={runButton}
    >
      <ReconnectPrompt />
      {endedRun && !isUsableFlowRun(endedRun) && (
        <Notice
          tone="warning"
          title={t("dosing.flow.collect.incomplete")}
          body={t("dosing.flow.collect.incompleteBody", {
            seconds: MIN_FLOW_RUN_SEC,
          })}
        />
      )}
      {!isRunning && (
        <Surface>
          <RunTimeStepper
            pump={pump}
            runSec={runSec}
            minSec={MIN_FLOW_RUN_SEC}
            onChange={setRunSec}
          />
        </Surface>
      )}
      <MeasuringCupIllustration pump={pump} fillFraction={0.55} />
    </PumpFlowStepLayout>
  );
}

type FlowRun = {
  runButton: ReactElement;
  isRunning: boolean;
  /** The entry of this step's latest run, once the pump is off. */
  endedRun: DoseEvent | undefined;
};

/** Runs `pump` outside the reservoir, with no safeguard. The Stop bar shows the countdown. */
function useFlowRun(pump: Pump, runSec: number): FlowRun {
  const { t } = useTranslation();
  const { availability, dosing, doseRecorder } = useModuleServices();
  const reportOutcome = useDoseFeedback();
  const { blockReason } = useFocusedStore(availability.store, (state) => state);
  const activeCommandId = useFocusedStore(
    dosing.store,
    ({ activeDose }) => activeDose?.dose.commandId,
  );
  const [commandId, setCommandId] = useState<string>();

  const startRun = async (): Promise<void> => {
    const outcome = await dosing.startDose({
      pump,
      requestedSec: runSec,
      kind: "flowMeasurement",
    });
    reportOutcome(outcome);
    const dose = dosing.store.getState().activeDose?.dose;
    if (dose?.kind === "flowMeasurement") setCommandId(dose.commandId);
  };
  const isRunning = commandId !== undefined && commandId === activeCommandId;
  const label =
    blockReason && !isRunning
      ? t(`connection.blocked.${blockReason}`)
      : t("dosing.flow.run", { seconds: runSec });
  return {
    isRunning,
    endedRun:
      commandId && !isRunning ? doseRecorder.findDose(commandId) : undefined,
    runButton: (
      <Button
        label={label}
        disabled={blockReason !== null}
        onPress={startRun}
      />
    ),
  };
}
