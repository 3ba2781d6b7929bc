import type { ModuleLink } from "@/domain/link/module-link";
import type { Module, StoredModule } from "@/domain/modules/module";
import type { AppCore } from "./core";
import type { AppFeatures } from "./create-app-features";
import {
  createModuleServices,
  type ModuleServices,
} from "./create-module-services";

export type RemovalOutcome = "removed" | "pumpNotStopped" | "notStored";

/** Keeps one set of services per saved module. */
export class ModuleDirectory {
  private readonly servicesById = new Map<string, ModuleServices>();
  private readonly removeModulesListener;

  constructor(
    private readonly app: AppCore & AppFeatures,
    storedModules: StoredModule[],
    private readonly onLoadFailure: (error: unknown) => void,
  ) {
    for (const stored of storedModules) this.restoreModule(stored);
    this.removeModulesListener = app.savedModules.store.subscribe(() =>
      this.applyBleDeviceIds(),
    );
  }

  findServices(hardwareId: string): ModuleServices | undefined {
    return this.servicesById.get(hardwareId);
  }

  /** Saves `module` and takes over the link that paired it. */
  async addModule(module: Module, link: ModuleLink): Promise<void> {
    await this.app.moduleRepository.insertModule(module);
    const stored = { module, lastReading: null };
    const services = createModuleServices(this.app, stored, link);
    this.servicesById.set(module.hardwareId, services);
    this.app.savedModules.appendModule(module);
    await services.loadState().catch(this.onLoadFailure);
    // The link's last `info` dates from before the grower typed a nickname.
    void link.refreshInfo();
  }

  /** Stops a running pump first, and keeps the module if that is not confirmed. */
  async removeModule(hardwareId: string): Promise<RemovalOutcome> {
    const services = this.servicesById.get(hardwareId);
    if (!services) return "removed";
    if (services.dosing.canStop) {
      const outcome = await services.dosing.stopDose();
      if (outcome.status !== "acknowledged") return "pumpNotStopped";
    }
    try {
      await this.app.savedModules.deleteModule(hardwareId);
    } catch {
      return "notStored";
    }
    services.dispose();
    this.servicesById.delete(hardwareId);
    await this.app.connections.removeLink(services.link);
    return "removed";
  }

  dispose(): void {
    this.removeModulesListener();
    for (const services of this.servicesById.values()) services.dispose();
  }

  private restoreModule(stored: StoredModule): void {
    const link = this.app.connections.createLink(stored.module, () => loading);
    const services = createModuleServices(this.app, stored, link);
    const loading = services.loadState().catch(this.onLoadFailure);
    this.servicesById.set(stored.module.hardwareId, services);
  }

  private applyBleDeviceIds(): void {
    for (const { hardwareId, bleDeviceId } of this.app.savedModules.modules) {
      this.servicesById.get(hardwareId)?.link.setBleDeviceId(bleDeviceId);
    }
  }
}
