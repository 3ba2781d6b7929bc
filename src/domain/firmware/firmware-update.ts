import type { BlockReason } from "@/domain/modules/module-availability";
import type { ImageFailure } from "./firmware-image";
import type { SendFailure } from "./ota-sender";
import type { UpdateProgress, UpdateStage } from "./update-progress";

export type VersionChange = { fromVersion: string; toVersion: string };

/** An update that reached the module. Its retries share one record. */
export type FirmwareUpdateRecord = VersionChange & {
  id: string;
  moduleId: string;
  /** Epoch milliseconds. */
  completedAt: number;
  /** `unconfirmed`: the module has not reported its version since `ota_end`. */
  result: "installed" | "failed" | "unconfirmed";
};

export interface FirmwareUpdateRepository {
  findLatestUpdate(moduleId: string): Promise<FirmwareUpdateRecord | null>;
  saveUpdate(record: FirmwareUpdateRecord): Promise<void>;
}

/** Why an update did not start. */
export type UpdateBlocker = BlockReason | "batteryLow";

export type UpdateFailure =
  | ImageFailure
  | SendFailure
  /** The module reports another version after the reboot. */
  | "notApplied"
  /** The only failure after which the module's version is unknown. */
  | "unconfirmed";

export type UpdateOutcome =
  | { status: "installed" }
  | { status: "blocked"; blocker: UpdateBlocker }
  | { status: "failed"; failure: UpdateFailure; stage: UpdateStage };

export type UpdateState =
  | { status: "idle" }
  | (VersionChange &
      (UpdateOutcome | { status: "running"; progress: UpdateProgress }));

/** True while the module may run either version. */
export function isUnconfirmed(state: UpdateState | UpdateOutcome): boolean {
  return state.status === "failed" && state.failure === "unconfirmed";
}
