import type { RemoveListener } from "@/domain/common/emitter";
import type { DoseRecorder } from "@/domain/dosing/dose-recorder";
import type {
  DoseOutcome,
  DosingService,
} from "@/domain/dosing/dosing-service";
import { isBlockingAlert } from "@/domain/dosing/pump-tracker";
import type { ModuleAvailability } from "@/domain/modules/module-availability";
import type { AppStateSource } from "@/domain/ports/device";
import type { LiveReadings } from "@/domain/readings/live-readings";
import type { AdviceContext, NutrientConfirmation } from "./advice-context";
import type { DoseHistoryService } from "./dose-history-service";
import type { DosingSettingsService } from "./dosing-settings";
import { getValueBefore, measureResponse } from "./measurement";
import { findSafeguards, type PlannedDose, type Safeguard } from "./safeguards";

type DoseAdvisorOptions = {
  dosing: DosingService;
  doseRecorder: DoseRecorder;
  availability: ModuleAvailability;
  liveReadings: LiveReadings;
  appState: AppStateSource;
  history: DoseHistoryService;
  settings: DosingSettingsService;
  getTargets: () => Pick<AdviceContext, "bands" | "units">;
  /** Reports a write to the module's journal entries or calibrations. */
  onDisturbanceChange: (listener: () => void) => RemoveListener;
};

/** Guards one module's doses and measures their effect. It starts a dose only when told to. */
export class DoseAdvisor {
  readonly history: DoseHistoryService;
  readonly settings: DosingSettingsService;
  private readonly removeListeners: RemoveListener[];
  private nutrientConfirmation: NutrientConfirmation | null = null;

  constructor(private readonly options: DoseAdvisorOptions) {
    this.history = options.history;
    this.settings = options.settings;
    this.removeListeners = [
      options.doseRecorder.onChange((change) =>
        this.history.applyDoseChange(change),
      ),
      options.liveReadings.onSample(() => this.measurePendingDose()),
      options.onDisturbanceChange(() => void this.history.reloadDisturbances()),
      options.appState.subscribe((isForeground) =>
        this.history.handleAppStateChange(isForeground),
      ),
      options.dosing.store.subscribe(({ alert }, previous) => {
        if (isBlockingAlert(previous.alert) && !isBlockingAlert(alert)) {
          this.history.recordOverrunEnd();
        }
      }),
    ];
  }

  async loadState(): Promise<void> {
    await Promise.all([
      this.settings.loadSettings(),
      this.history.loadHistory(),
    ]);
  }

  getContext(): AdviceContext {
    const live = this.options.liveReadings.store.getState();
    return {
      ...this.options.getTargets(),
      nowMs: Date.now(),
      reading: live.reservoirReading,
      excludedSensors: live.excludedSensors,
      history: this.history.store.getState(),
      settings: this.settings.store.getState(),
      nutrientConfirmation: this.nutrientConfirmation,
    };
  }

  /**
   * Whether a safeguard outside `confirmedKinds` applies. False while the module is not free,
   * so that "Pump busy" precedes any question.
   */
  needsConfirmation(
    dose: PlannedDose,
    confirmedKinds: Safeguard["kind"][] = [],
  ): boolean {
    this.history.synchronizeClock();
    return (
      this.options.availability.blockReason === null &&
      findSafeguards(this.getContext(), dose).some(
        ({ kind }) => !confirmedKinds.includes(kind),
      )
    );
  }

  /** Starts `dose` if the module is free. The caller has confirmed any safeguard. */
  async startDose(dose: PlannedDose): Promise<DoseOutcome> {
    const { dosing } = this.options;
    const { pump, runSec } = dose;
    const context = this.getContext();
    const outcome = await dosing.startDose({
      pump,
      requestedSec: runSec,
      flowRateMlPerSec: this.settings.store.getState().flowRateMlPerSec[pump],
      valueBefore: getValueBefore(context, pump),
    });
    const isGiven =
      outcome.status === "acknowledged" || outcome.status === "timeout";
    const doseId = dosing.store.getState().activeDose?.dose.id;
    if (isGiven && doseId && pump === "nutrient") {
      const kinds = findSafeguards(context, dose).map(({ kind }) => kind);
      const coversLowEc = kinds.includes("lowEc");
      if (coversLowEc || kinds.includes("mixing")) {
        this.nutrientConfirmation = { doseId, coversLowEc };
      }
    }
    return outcome;
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
  }

  private measurePendingDose(): void {
    this.history.synchronizeClock();
    const measurement = measureResponse(this.getContext());
    if (measurement) this.history.recordMeasurement(measurement);
  }
}
