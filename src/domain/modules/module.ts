import type { Reading } from "@/domain/readings/reading";
import type { TargetBands } from "@/domain/readings/target-band";

export const MAX_NICKNAME_LENGTH = 32;

export type Module = {
  /** The identity of the module, and the `moduleId` of all its records. */
  hardwareId: string;
  /** A MAC address on Android, a per-phone UUID on iOS. Null after another module answered at it. */
  bleDeviceId: string | null;
  nickname: string;
  firmwareVersion: string;
  relayCount: number;
  /** Epoch milliseconds. */
  lastSeenAt: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Overrides of the default bands in Settings. */
  targetBands: Partial<TargetBands>;
  cropId: string | null;
};

export type ModuleChanges = Partial<Omit<Module, "hardwareId" | "createdAt">>;

export type StoredModule = { module: Module; lastReading: Reading | null };

export interface ModuleRepository {
  listModules(): Promise<StoredModule[]>;
  insertModule(module: Module): Promise<void>;
  updateModule(hardwareId: string, changes: ModuleChanges): Promise<void>;
  /** Also sets `lastSeenAt`. */
  saveLastReading(hardwareId: string, reading: Reading): Promise<void>;
  /** Deletes every row that belongs to the module. */
  deleteModule(hardwareId: string): Promise<void>;
}

export function resolveTargetBands(
  module: Pick<Module, "targetBands">,
  defaultBands: TargetBands,
): TargetBands {
  return { ...defaultBands, ...module.targetBands };
}
