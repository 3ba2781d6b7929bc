import { createStore } from "zustand/vanilla";
import type { ModuleLink } from "@/domain/link/module-link";
import type { KeepAwake } from "@/domain/ports/device";

/** What can occupy a module, in the order in which the reasons are reported. */
const ACTIVITIES = [
  "updating",
  "calibrating",
  "pumpAlert",
  "doseUnconfirmed",
  "pumpBusy",
] as const;

export type ModuleActivity = (typeof ACTIVITIES)[number];
export type BlockReason = ModuleActivity | "notConnected";

/**
 * The one rule for whether a module is free to dose, calibrate or update.
 * It also keeps the display on while any activity lasts.
 */
export class ModuleAvailability {
  readonly store = createStore<{ blockReason: BlockReason | null }>(() => ({
    blockReason: "notConnected",
  }));
  private readonly activities = new Set<ModuleActivity>();
  private readonly removeStateListener;

  constructor(
    private readonly link: ModuleLink,
    private readonly keepAwake: KeepAwake,
    private readonly keepAwakeTag: string,
  ) {
    this.removeStateListener = link.onState(() => this.publishBlockReason());
    this.publishBlockReason();
  }

  /** Null when the module is free. */
  get blockReason(): BlockReason | null {
    return this.store.getState().blockReason;
  }

  setActivity(activity: ModuleActivity, isActive: boolean): void {
    const wasOccupied = this.activities.size > 0;
    if (isActive) this.activities.add(activity);
    else this.activities.delete(activity);
    const isOccupied = this.activities.size > 0;
    if (isOccupied && !wasOccupied) this.keepAwake.activate(this.keepAwakeTag);
    if (wasOccupied && !isOccupied)
      this.keepAwake.deactivate(this.keepAwakeTag);
    this.publishBlockReason();
  }

  dispose(): void {
    this.removeStateListener();
    for (const activity of this.activities) this.setActivity(activity, false);
  }

  private publishBlockReason(): void {
    const activity = ACTIVITIES.find((entry) => this.activities.has(entry));
    const blockReason = this.link.isConnected
      ? (activity ?? null)
      : "notConnected";
    if (blockReason !== this.blockReason) this.store.setState({ blockReason });
  }
}
