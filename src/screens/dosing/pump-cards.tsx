import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { MixingStatus } from "@/components/dosing/mixing-status";
import { PumpCard } from "@/components/dosing/pump-card";
import { PumpRunCard } from "@/components/dosing/pump-run-card";
import { useModuleServices } from "@/composition/services-context";
import { findLastDose } from "@/domain/dosing/advice/dose-history";
import { findPendingMeasurement } from "@/domain/dosing/advice/measurement";
import { findMixing, getMixingDurationMs } from "@/domain/dosing/advice/mixing";
import type { PlannedDose } from "@/domain/dosing/advice/safeguards";
import { PUMP_SENSORS, type Pump } from "@/domain/dosing/dose-event";
import type { BlockReason } from "@/domain/modules/module-availability";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useKeepAwake } from "@/screens/hooks/use-keep-awake";
import { useHistoryContext } from "./use-history-context";
import { usePumpRun, useStopAction } from "./use-pump-run";

type IdlePumpCardProps = {
  pump: Pump;
  blockReason: BlockReason | null;
  onDose: (dose: PlannedDose) => void;
};

export function IdlePumpCard({
  pump,
  blockReason,
  onDose,
}: IdlePumpCardProps): ReactElement {
  const { settings } = useModuleServices().doseAdvisor;
  const { runSec, flowRateMlPerSec } = useFocusedStore(
    settings.store,
    (state) => ({
      runSec: state.runSec[pump],
      flowRateMlPerSec: state.flowRateMlPerSec[pump],
    }),
  );
  const context = useHistoryContext();
  const mixing = findMixing(context, PUMP_SENSORS[pump]);
  const pending = findPendingMeasurement(context);
  const measurableUntil = pending?.pump === pump ? pending.expiresAt : null;
  const hasStatus = mixing !== null || measurableUntil !== null;
  useKeepAwake(useIsFocused() && mixing?.dose?.pump === pump);

  return (
    <PumpCard
      pump={pump}
      runSec={runSec}
      flowRateMlPerSec={flowRateMlPerSec}
      lastDose={findLastDose(context.history, pump)}
      blockReason={blockReason}
      onRunSecChange={(nextRunSec) => settings.setRunSec(pump, nextRunSec)}
      onDose={() => onDose({ pump, runSec })}
    >
      {hasStatus && blockReason !== "pumpBusy" && (
        <MixingStatus
          pump={pump}
          mixing={mixing}
          mixingDurationMs={getMixingDurationMs(context)}
          measurableUntil={measurableUntil}
        />
      )}
    </PumpCard>
  );
}

export function ActivePumpCard(): ReactElement | null {
  const run = usePumpRun();
  const getStopAction = useStopAction();
  return run && <PumpRunCard run={run} stopAction={getStopAction(run.pump)} />;
}
