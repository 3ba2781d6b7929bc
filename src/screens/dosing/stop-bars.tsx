import { createContext, type ReactElement, use } from "react";
import { PumpAlertBar } from "@/components/dosing/pump-alert-bar";
import { StopBar } from "@/components/dosing/stop-bar";
import {
  ModuleScope,
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { usePumpRun, useStopAction } from "./use-pump-run";

/** The `hardwareId` of a module whose Stop button is already in view, and so needs no bar. */
export const VisibleStopContext = createContext<string | null>(null);

/** A Stop bar and a pump alert for every module that has one. */
export function StopBars(): ReactElement {
  const { savedModules } = useAppServices();
  const hardwareIds = useFocusedStore(savedModules.store, ({ modules }) =>
    modules.map(({ hardwareId }) => hardwareId),
  );
  return (
    <>
      {hardwareIds.map((hardwareId) => (
        <ModuleScope key={hardwareId} hardwareId={hardwareId}>
          <ModuleStopBars />
        </ModuleScope>
      ))}
    </>
  );
}

/** Every screen mounts one per module, so an idle module costs a single subscription. */
function ModuleStopBars(): ReactElement | null {
  const { dosing } = useModuleServices();
  const isIdle = useFocusedStore(
    dosing.store,
    ({ activeDose, alert }) => activeDose === null && alert === null,
  );
  return isIdle ? null : <ActiveStopBars />;
}

function ActiveStopBars(): ReactElement {
  const { dosing } = useModuleServices();
  const { hardwareId, nickname } = useSavedModule();
  const alert = useFocusedStore(dosing.store, (state) => state.alert);
  const run = usePumpRun();
  const getStopAction = useStopAction();
  const isStopInView = use(VisibleStopContext) === hardwareId;
  return (
    <>
      {alert && (
        <PumpAlertBar
          nickname={nickname}
          alert={alert}
          stopAction={getStopAction(alert.pump)}
          onDismiss={() => dosing.dismissAlert()}
        />
      )}
      {run && !isStopInView && (
        <StopBar
          nickname={nickname}
          run={run}
          stopAction={getStopAction(run.pump)}
        />
      )}
    </>
  );
}
