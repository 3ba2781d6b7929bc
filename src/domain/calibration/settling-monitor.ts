import { createStore } from "zustand/vanilla";
import type { RemoveListener } from "@/domain/common/emitter";
import { MS_PER_MINUTE, type TimerHandle } from "@/domain/common/time";
import type { LiveReadings, LiveSample } from "@/domain/readings/live-readings";
import { StabilityWindow } from "@/domain/readings/stability-window";
import type { Probe } from "./calibration-record";

const SETTLING_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const MAX_TRACE_LENGTH = 60;
/** Converts mV to pH or mS/cm for the stability fallback, when a frame has no value. */
const TYPICAL_SLOPES: Record<Probe, number> = { ph: 59, ec: 220 };

export type SettlingState = {
  /** Null until a voltage arrives in this step, and while the stream is stale. */
  sample: { mv: number; tempC: number | null; isStable: boolean } | null;
  /** The latest voltages, oldest first. */
  traceMv: number[];
  hasTimedOut: boolean;
};

/** Follows one probe's voltage for one step. It uses only frames that arrive after `startStep`. */
export class SettlingMonitor {
  readonly store = createStore<SettlingState>(() => ({
    sample: null,
    traceMv: [],
    hasTimedOut: false,
  }));
  private readonly window: StabilityWindow;
  private removeListeners: RemoveListener[] = [];
  private timer: TimerHandle | undefined;

  constructor(
    private readonly probe: Probe,
    private readonly liveReadings: LiveReadings,
  ) {
    this.window = new StabilityWindow(probe);
  }

  startStep(): void {
    this.stopStep();
    this.window.clearValues();
    this.store.setState(this.store.getInitialState());
    this.timer = setTimeout(
      () => this.store.setState({ hasTimedOut: true }),
      SETTLING_TIMEOUT_MS,
    );
    this.removeListeners = [
      this.liveReadings.onSample((sample) => this.addSample(sample)),
      this.liveReadings.store.subscribe(({ reservoirReading }) => {
        if (!reservoirReading) this.clearSample();
      }),
    ];
  }

  stopStep(): void {
    clearTimeout(this.timer);
    for (const removeListener of this.removeListeners) removeListener();
  }

  private clearSample(): void {
    this.window.clearValues();
    this.store.setState({ sample: null });
  }

  /** Reads the raw frame, because an uncalibrated probe can be outside its physical range. */
  private addSample({ frame, reservoirReading }: LiveSample): void {
    const { probe, window } = this;
    const mv = probe === "ph" ? frame.phMv : frame.ecMv;
    if (mv === null) {
      this.clearSample();
      return;
    }
    window.addValue(frame.values[probe] ?? mv / TYPICAL_SLOPES[probe]);
    const isStable = frame.stableFlags[probe] ?? window.isStable;
    this.store.setState(({ traceMv }) => ({
      sample: { mv, tempC: reservoirReading.tempC, isStable },
      traceMv: [...traceMv, mv].slice(-MAX_TRACE_LENGTH),
    }));
  }
}
