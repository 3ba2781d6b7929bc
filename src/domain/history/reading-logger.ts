import type { RemoveListener } from "@/domain/common/emitter";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import type { ModuleLink } from "@/domain/link/module-link";
import type { LiveReadings } from "@/domain/readings/live-readings";
import { getSensorValue, type Reading } from "@/domain/readings/reading";
import { SENSORS } from "@/domain/readings/sensor";
import type { SettingsService } from "@/domain/settings/settings-service";
import {
  LOG_INTERVAL_MS,
  type ReadingLogRepository,
} from "./reading-repository";

type ReadingLoggerOptions = {
  hardwareId: string;
  link: ModuleLink;
  liveReadings: LiveReadings;
  settings: SettingsService;
  repository: ReadingLogRepository;
};

/** Stores one module's first reading of each connection, and then one a minute. */
export class ReadingLogger {
  private lastLoggedAt = Number.NEGATIVE_INFINITY;
  private readonly removeListeners: RemoveListener[];

  constructor(private readonly options: ReadingLoggerOptions) {
    this.removeListeners = [
      options.liveReadings.onSample(({ reservoirReading }) =>
        this.logReadingIfDue(reservoirReading),
      ),
      options.link.onState(() => {
        this.lastLoggedAt = Number.NEGATIVE_INFINITY;
      }),
    ];
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
  }

  private logReadingIfDue(reading: Reading): void {
    const { hardwareId, settings, repository } = this.options;
    // The wall clock also runs while the phone sleeps, and it can move backwards.
    const elapsedMs = Math.abs(reading.takenAt - this.lastLoggedAt);
    if (elapsedMs < LOG_INTERVAL_MS) return;
    if (!settings.store.getState().logEnabled) return;
    if (SENSORS.every((sensor) => getSensorValue(reading, sensor) === null)) {
      return;
    }
    this.lastLoggedAt = reading.takenAt;
    repository
      .insertReading(hardwareId, clearUnusableSensors(reading))
      .catch(ignoreReportedFailure);
  }
}

/** A sensor without a value keeps neither its stability flag nor its voltage. */
function clearUnusableSensors(reading: Reading): Reading {
  return {
    ...reading,
    ...(reading.ph === null && { phStable: false, phMv: null }),
    ...(reading.ecMsCm === null && { ecStable: false, ecMv: null }),
    ...(reading.tempC === null && { tempStable: false }),
  };
}
