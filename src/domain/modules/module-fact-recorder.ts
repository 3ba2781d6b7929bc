import type { RemoveListener } from "@/domain/common/emitter";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import type { ModuleLink } from "@/domain/link/module-link";
import type { LiveReadings } from "@/domain/readings/live-readings";
import type { ModuleRepository } from "./module";
import type { SavedModules } from "./saved-modules";

/** The most that the last values can lag after the app is killed. */
const LAST_READING_SAVE_INTERVAL_MS = 10_000;

type RecorderOptions = {
  hardwareId: string;
  link: ModuleLink;
  liveReadings: LiveReadings;
  savedModules: SavedModules;
  repository: ModuleRepository;
};

/** Stores what a module reports about itself, and its last reading, for the next start. */
export class ModuleFactRecorder {
  private readonly removeListeners: RemoveListener[];
  private savedAtMs = Number.NEGATIVE_INFINITY;

  constructor(private readonly options: RecorderOptions) {
    const { hardwareId, link, liveReadings, savedModules } = options;
    this.removeListeners = [
      link.onInfo(({ info }) =>
        savedModules.recordModuleFacts(hardwareId, {
          firmwareVersion: info.firmwareVersion,
          relayCount: info.relayStates.length,
        }),
      ),
      link.store.subscribe((status, previousStatus) => {
        if (status.failure === "wrongModule") {
          // Releases the BLE id, so that a scan offers the other module as new.
          savedModules.recordModuleFacts(hardwareId, { bleDeviceId: null });
        }
        if (![status.state, previousStatus.state].includes("connected")) return;
        savedModules.recordModuleFacts(hardwareId, { lastSeenAt: Date.now() });
      }),
      liveReadings.store.subscribe((live, previousLive) => {
        const hasBecomeStale = live.isStale && !previousLive.isStale;
        const isSaveDue =
          !live.isStale &&
          performance.now() - this.savedAtMs >= LAST_READING_SAVE_INTERVAL_MS;
        if (hasBecomeStale || isSaveDue) this.saveLastReading();
      }),
    ];
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
  }

  private saveLastReading(): void {
    const { hardwareId, liveReadings, repository } = this.options;
    const { reading } = liveReadings.store.getState();
    if (!reading) return;
    this.savedAtMs = performance.now();
    repository
      .saveLastReading(hardwareId, reading)
      .catch(ignoreReportedFailure);
  }
}
