import type { BluetoothMonitor } from "@/domain/bluetooth/bluetooth-monitor";
import type { RemoveListener } from "@/domain/common/emitter";
import type { BluetoothProblem } from "@/domain/link/connection-status";
import { ModuleLink } from "@/domain/link/module-link";
import type { AppDependencies } from "@/domain/ports/app-dependencies";

type ConnectionDependencies = Pick<
  AppDependencies,
  "bleCentral" | "createId" | "appState"
>;

/** Holds every link, and keeps them in step with the app state and the phone's Bluetooth. */
export class ModuleConnections {
  /** A link maps to whether it connects by itself, which a saved module's link does. */
  private readonly links = new Map<ModuleLink, { isSaved: boolean }>();
  private readonly removeListeners: RemoveListener[];
  private isStarted = false;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly bluetooth: BluetoothMonitor,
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
    target: { bleDeviceId: string; hardwareId: string | null },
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
    this.links.set(link, { isSaved: target.hardwareId !== null });
    return link;
  }

  markLinkSaved(link: ModuleLink): void {
    this.links.set(link, { isSaved: true });
  }

  async removeLink(link: ModuleLink): Promise<void> {
    this.links.delete(link);
    await link.disconnectModule();
  }

  /** Tries each saved module once. Call it only after onboarding, since it uses Bluetooth. */
  async connectSavedModules(): Promise<void> {
    this.isStarted = true;
    const problem = await this.bluetooth.checkBluetooth();
    for (const [link, { isSaved }] of this.links) {
      if (problem) void link.disconnectModule(problem);
      else if (isSaved) void link.connectModule();
    }
  }

  dispose(): void {
    for (const removeListener of this.removeListeners) removeListener();
    for (const link of this.links.keys()) void this.removeLink(link);
  }

  private handleAppStateChange(isForeground: boolean): void {
    for (const link of this.links.keys()) {
      link.handleAppStateChange(isForeground);
    }
    if (!isForeground) return;
    if (this.isStarted) void this.connectSavedModules();
    else this.bluetooth.recheckBluetooth();
  }

  private handleProblemChange(problem: BluetoothProblem | null): void {
    if (problem) {
      for (const link of this.links.keys()) void link.disconnectModule(problem);
    } else if (this.isStarted) {
      void this.connectSavedModules();
    }
  }
}
