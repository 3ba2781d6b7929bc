import type { BluetoothMonitor } from "@/domain/bluetooth/bluetooth-monitor";
import type { RemoveListener } from "@/domain/common/emitter";
import type { BluetoothProblem } from "@/domain/link/connection-status";
import { ModuleLink } from "@/domain/link/module-link";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import type { SavedModules } from "./saved-modules";

type ConnectionDependencies = Pick<
  AppDependencies,
  "bleCentral" | "createId" | "appState"
>;

/** Holds every link, and keeps them in step with the app state and the phone's Bluetooth. */
export class ModuleConnections {
  private readonly links = new Set<ModuleLink>();
  private readonly removeListeners: RemoveListener[];
  private isStarted = false;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly bluetooth: BluetoothMonitor,
    private readonly savedModules: SavedModules,
  ) {
    this.removeListeners = [
      dependencies.appState.subscribe((isForeground) =>
        this.handleAppStateChange(isForeground),
      ),
      bluetooth.store.subscribe(({ problem }) =>
        this.handleProblemChange(problem),
      ),
    ];
  }

  /** The link does not connect before `waitForStoredState()` has resolved. */
  createLink(
    target: { bleDeviceId: string | null; hardwareId: string | null },
    waitForStoredState?: () => Promise<void>,
  ): ModuleLink {
    const link = new ModuleLink({
      bleCentral: this.dependencies.bleCentral,
      createId: this.dependencies.createId,
      bleDeviceId: target.bleDeviceId,
      hardwareId: target.hardwareId,
      checkBluetooth: async () => {
        await waitForStoredState?.();
        return this.bluetooth.checkBluetooth();
      },
    });
    this.links.add(link);
    return link;
  }

  async removeLink(link: ModuleLink): Promise<void> {
    this.links.delete(link);
    await link.disconnectModule();
  }

  /** Tries each saved module once. Call it only after onboarding, since it uses Bluetooth. */
  async connectSavedModules(): Promise<void> {
    this.isStarted = true;
    const problem = await this.bluetooth.checkBluetooth();
    // Android connects to one module at a time, and the one seen last is the likeliest in range.
    const modules = [...this.savedModules.modules].sort(
      (left, right) => right.lastSeenAt - left.lastSeenAt,
    );
    for (const { hardwareId } of modules) {
      const link = [...this.links].find(
        (entry) => entry.hardwareId === hardwareId,
      );
      if (problem) void link?.disconnectModule(problem);
      else void link?.connectModule();
    }
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
    for (const link of this.links) void this.removeLink(link);
  }

  private handleAppStateChange(isForeground: boolean): void {
    for (const link of this.links) {
      link.handleAppStateChange(isForeground);
    }
    if (!isForeground) return;
    if (this.isStarted) void this.connectSavedModules();
    else this.bluetooth.recheckBluetooth();
  }

  private handleProblemChange(problem: BluetoothProblem | null): void {
    if (problem) {
      for (const link of this.links) void link.disconnectModule(problem);
    } else if (this.isStarted) {
      void this.connectSavedModules();
    }
  }
}
