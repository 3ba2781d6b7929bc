import { createStore } from "zustand/vanilla";
import { Emitter, type RemoveListener } from "@/domain/common/emitter";
import type { TimerHandle } from "@/domain/common/time";
import type { FrameEvent, ModuleLink } from "@/domain/link/module-link";
import type { AppStateSource } from "@/domain/ports/device";
import type { ReadingFrame } from "@/domain/protocol/reading-frame";
import { getSensorValue, type Reading, VALUE_FIELDS } from "./reading";
import { ReadingBuffer } from "./reading-buffer";
import {
  isInRange,
  mapSensors,
  PHYSICAL_RANGES,
  SENSORS,
  type Sensor,
} from "./sensor";
import { extendSparkline, type SparklinePoint } from "./sparkline";
import { StabilityWindow } from "./stability-window";

const STALE_AFTER_MS = 5000;
/** Frames come at 1 Hz. Of any that come faster, only the last in this interval is used. */
const MIN_FRAME_INTERVAL_MS = 500;

export type LiveReadingsState = {
  /** The latest reading, for display. It can be backlog, or stored by an earlier run. */
  reading: Reading | null;
  /** No frame has arrived on this connection in the last 5 s. */
  isStale: boolean;
  /** Connected for under 5 s, with no frame yet. */
  isAwaitingFirstFrame: boolean;
  /** The latest reading that decisions may use: live, not backlog, with excluded sensors null. */
  reservoirReading: Reading | null;
  /** Sensors whose probe is out of the reservoir. */
  excludedSensors: Record<Sensor, boolean>;
  sparklines: Record<Sensor, SparklinePoint[]>;
};

export type LiveSample = {
  /** The module's own values, also outside the physical ranges and for excluded sensors. */
  frame: ReadingFrame;
  reservoirReading: Reading;
};

/** Turns one module's frames into readings, and separates display from decisions. */
export class LiveReadings {
  readonly store;
  readonly buffer = new ReadingBuffer();
  private readonly samples = new Emitter<LiveSample>();
  /** Fires about once a second, and never for backlog. */
  readonly onSample = this.samples.addListener;

  private readonly windows = mapSensors(
    (sensor) => new StabilityWindow(sensor),
  );
  private readonly removeListeners: RemoveListener[];
  private staleTimer: TimerHandle | undefined;
  private throttleTimer: TimerHandle | undefined;
  private throttledEvent: FrameEvent | null = null;

  constructor(
    link: ModuleLink,
    appState: AppStateSource,
    lastReading: Reading | null,
  ) {
    this.store = createStore<LiveReadingsState>(() => ({
      reading: lastReading,
      isStale: true,
      isAwaitingFirstFrame: false,
      reservoirReading: null,
      excludedSensors: mapSensors(() => false),
      sparklines: mapSensors(() => []),
    }));
    this.removeListeners = [
      link.onReading((event) => this.throttleFrame(event)),
      link.onState(() => this.restartStream(link.isConnected)),
      // Timers stop in the background, so the stale timer cannot be relied on there.
      appState.subscribe((isForeground) => {
        if (!isForeground) this.restartStream(false);
      }),
    ];
    if (link.isConnected) this.restartStream(true);
  }

  setSensorExcluded(sensor: Sensor, isExcluded: boolean): void {
    const { excludedSensors, reservoirReading } = this.store.getState();
    this.windows[sensor].clearValues();
    this.store.setState({
      excludedSensors: { ...excludedSensors, [sensor]: isExcluded },
      reservoirReading: reservoirReading && {
        ...reservoirReading,
        [VALUE_FIELDS[sensor]]: null,
      },
    });
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
    clearTimeout(this.staleTimer);
    clearTimeout(this.throttleTimer);
  }

  private restartStream(isAwaitingFirstFrame: boolean): void {
    clearTimeout(this.staleTimer);
    clearTimeout(this.throttleTimer);
    this.throttleTimer = undefined;
    this.throttledEvent = null;
    for (const sensor of SENSORS) this.windows[sensor].clearValues();
    this.store.setState({
      isStale: true,
      isAwaitingFirstFrame,
      reservoirReading: null,
    });
    if (isAwaitingFirstFrame) this.restartStaleTimer();
  }

  private restartStaleTimer(): void {
    clearTimeout(this.staleTimer);
    this.staleTimer = setTimeout(
      () => this.restartStream(false),
      STALE_AFTER_MS,
    );
  }

  private throttleFrame(event: FrameEvent): void {
    if (this.throttleTimer !== undefined) {
      this.throttledEvent = event;
      return;
    }
    this.throttledEvent = null;
    this.throttleTimer = setTimeout(() => {
      this.throttleTimer = undefined;
      if (this.throttledEvent) this.throttleFrame(this.throttledEvent);
    }, MIN_FRAME_INTERVAL_MS);
    this.publishFrame(event);
  }

  private publishFrame({ frame, isBacklog }: FrameEvent): void {
    this.restartStaleTimer();
    const reading = this.createReading(frame, isBacklog);
    const display = { reading, isStale: false, isAwaitingFirstFrame: false };
    if (isBacklog) {
      this.store.setState({ ...display, reservoirReading: null });
      return;
    }
    const { excludedSensors, sparklines } = this.store.getState();
    const reservoirReading = { ...reading };
    for (const sensor of SENSORS) {
      if (excludedSensors[sensor])
        reservoirReading[VALUE_FIELDS[sensor]] = null;
    }
    this.buffer.addReading(reservoirReading);
    this.store.setState({
      ...display,
      reservoirReading,
      sparklines: mapSensors((sensor) =>
        extendSparkline(
          sparklines[sensor],
          reading.takenAt,
          getSensorValue(reservoirReading, sensor),
        ),
      ),
    });
    this.samples.emit({ frame, reservoirReading });
  }

  private createReading(frame: ReadingFrame, isBacklog: boolean): Reading {
    const { ph, ec, temp } = mapSensors((sensor) => {
      const rawValue = frame.values[sensor];
      const isValid =
        rawValue !== null && isInRange(rawValue, PHYSICAL_RANGES[sensor]);
      const value = isValid ? rawValue : null;
      const window = this.windows[sensor];
      if (!isBacklog) window.addValue(value);
      const isStable = frame.stableFlags[sensor] ?? window.isStable;
      return { value, isStable: isValid && isStable };
    });
    return {
      takenAt: Date.now(),
      ph: ph.value,
      ecMsCm: ec.value,
      tempC: temp.value,
      phStable: ph.isStable,
      ecStable: ec.isStable,
      tempStable: temp.isStable,
      phMv: frame.phMv,
      ecMv: frame.ecMv,
    };
  }
}
