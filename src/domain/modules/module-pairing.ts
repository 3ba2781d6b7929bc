import { createStore } from "zustand/vanilla";
import type { ConnectionFailure } from "@/domain/link/connection-status";
import type { ModuleLink } from "@/domain/link/module-link";
import type { ModuleInfo } from "@/domain/protocol/module-info";
import type { Module } from "./module";
import type { ModuleConnections } from "./module-connections";
import type { SavedModules } from "./saved-modules";

export type PairingState =
  | { phase: "idle" }
  | { phase: "connecting"; bleDeviceId: string }
  | { phase: "failed"; bleDeviceId: string; failure: ConnectionFailure }
  | { phase: "naming"; bleDeviceId: string; info: ModuleInfo };

type PairingOptions = {
  connections: ModuleConnections;
  savedModules: SavedModules;
  /** Saves the module and takes over its link. */
  addModule: (module: Module, link: ModuleLink) => Promise<void>;
};

/** Takes a scan result to a saved module. */
export class ModulePairing {
  readonly store = createStore<PairingState>(() => ({ phase: "idle" }));
  private link: ModuleLink | null = null;

  constructor(private readonly options: PairingOptions) {}

  /** Resolves to the `hardwareId` if the module is saved already, and otherwise to null. */
  async connectCandidate(bleDeviceId: string): Promise<string | null> {
    const { connections, savedModules } = this.options;
    this.cancelPairing();
    // Connecting a second time would drop the saved module's own link on Android.
    const saved = savedModules.findByBleDeviceId(bleDeviceId);
    if (saved) return saved.hardwareId;

    const link = connections.createLink({ bleDeviceId, hardwareId: null });
    this.link = link;
    this.store.setState({ phase: "connecting", bleDeviceId }, true);
    await link.connectModule();
    if (this.link !== link) return null;

    const info = link.latestInfo?.info;
    if (!info) {
      const failure = link.store.getState().failure ?? "unreachable";
      this.cancelPairing();
      this.store.setState({ phase: "failed", bleDeviceId, failure }, true);
      return null;
    }
    if (!savedModules.findModule(info.hardwareId)) {
      this.store.setState({ phase: "naming", bleDeviceId, info }, true);
      return null;
    }
    await connections.removeLink(link);
    savedModules.recordModuleFacts(info.hardwareId, { bleDeviceId });
    if (this.link !== link) return null;
    this.cancelPairing();
    return info.hardwareId;
  }

  /** Resolves to the new module's `hardwareId`. Rejects, and stays in `naming`, when the write fails. */
  async saveModule(nickname: string): Promise<string> {
    const state = this.store.getState();
    const { link } = this;
    if (state.phase !== "naming" || !link) {
      throw new Error(`phase must be "naming", got "${state.phase}"`);
    }
    const { hardwareId, firmwareVersion, relayStates } = state.info;
    // Released first, so that leaving the screen during the write cannot close a saved module's link.
    this.link = null;
    const adding = this.options.addModule(
      {
        hardwareId,
        bleDeviceId: state.bleDeviceId,
        nickname,
        firmwareVersion,
        relayCount: relayStates.length,
        lastSeenAt: Date.now(),
        createdAt: Date.now(),
        targetBands: {},
        cropId: null,
      },
      link,
    );
    try {
      await adding;
    } catch (error) {
      if (this.store.getState() === state) this.link = link;
      else void this.options.connections.removeLink(link);
      throw error;
    }
    return hardwareId;
  }

  /** Disconnects a module that has not been saved. */
  cancelPairing(): void {
    if (this.link) void this.options.connections.removeLink(this.link);
    this.link = null;
    this.store.setState({ phase: "idle" }, true);
  }
}
