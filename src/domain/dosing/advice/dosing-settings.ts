import merge from "lodash/merge";
import { createStore } from "zustand/vanilla";
import { StorageQueue } from "@/domain/common/storage-queue";
import type { Pump } from "@/domain/dosing/dose-event";

export type DosingSettings = {
  mixingMinutes: number;
  /** The value of each pump's stepper. */
  runSec: Record<Pump, number>;
  dailyLimitSec: Record<Pump, number>;
  /** Null until measured. */
  flowRateMlPerSec: Record<Pump, number | null>;
};

export type DosingSettingsChanges = {
  [Name in keyof DosingSettings]?: Partial<DosingSettings[Name]>;
};

export const DEFAULT_DOSING_SETTINGS: DosingSettings = {
  mixingMinutes: 5,
  runSec: { phUp: 1, phDown: 1, nutrient: 5 },
  dailyLimitSec: { phUp: 120, phDown: 120, nutrient: 600 },
  flowRateMlPerSec: { phUp: null, phDown: null, nutrient: null },
};

/** The maximum leaves half of the one-hour measurement window. */
export const MIXING_MINUTES_RANGE = { min: 1, max: 30 };

export const DAILY_LIMIT_SEC_RANGES = {
  phUp: { min: 5, max: 1200, step: 5 },
  phDown: { min: 5, max: 1200, step: 5 },
  nutrient: { min: 30, max: 7200, step: 30 },
};

export interface DosingSettingsRepository {
  findSettings(): Promise<DosingSettings | undefined>;
  saveSettings(settings: DosingSettings): Promise<void>;
}

/** One module's dosing settings. */
export class DosingSettingsService {
  readonly store = createStore(() => DEFAULT_DOSING_SETTINGS);
  private readonly storageQueue = new StorageQueue();

  constructor(private readonly repository: DosingSettingsRepository) {}

  async loadSettings(): Promise<void> {
    const stored = await this.repository.findSettings();
    if (stored) this.applyChanges(stored);
  }

  /** Rejects, and changes nothing, when the write fails. */
  updateSettings(changes: DosingSettingsChanges): Promise<void> {
    return this.storageQueue.enqueueOperation(async () => {
      await this.repository.saveSettings(this.mergeChanges(changes));
      this.applyChanges(changes);
    });
  }

  /** Applies before the write, so that the stepper never waits for storage. */
  setRunSec(pump: Pump, runSec: number): void {
    this.applyChanges({ runSec: { [pump]: runSec } });
    void this.storageQueue.enqueueOperation(() =>
      this.repository.saveSettings(this.store.getState()),
    );
  }

  private mergeChanges(changes: DosingSettingsChanges): DosingSettings {
    return merge({}, this.store.getState(), changes);
  }

  private applyChanges(changes: DosingSettingsChanges): void {
    this.store.setState(this.mergeChanges(changes));
  }
}
