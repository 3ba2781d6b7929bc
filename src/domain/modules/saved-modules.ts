import isMatch from "lodash/isMatch";
import { createStore } from "zustand/vanilla";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import type { Module, ModuleChanges, ModuleRepository } from "./module";

/** The list of saved modules. A change by the grower is shown only once it is stored. */
export class SavedModules {
  readonly store;

  constructor(
    private readonly repository: ModuleRepository,
    modules: Module[],
  ) {
    this.store = createStore(() => ({ modules }));
  }

  get modules(): Module[] {
    return this.store.getState().modules;
  }

  findModule(hardwareId: string): Module | undefined {
    return this.modules.find((module) => module.hardwareId === hardwareId);
  }

  findByBleDeviceId(bleDeviceId: string): Module | undefined {
    return this.modules.find((module) => module.bleDeviceId === bleDeviceId);
  }

  /** Shows a module that is stored already. */
  appendModule(module: Module): void {
    this.store.setState({ modules: [...this.modules, module] });
  }

  /** Rejects, and changes nothing, when the write fails. */
  async updateModule(
    hardwareId: string,
    changes: ModuleChanges,
  ): Promise<void> {
    await this.repository.updateModule(hardwareId, changes);
    this.applyChanges(hardwareId, changes);
  }

  /** For facts that the module reported, which are shown even when the write fails. */
  recordModuleFacts(hardwareId: string, facts: ModuleChanges): void {
    const module = this.findModule(hardwareId);
    if (!module || isMatch(module, facts)) return;
    this.applyChanges(hardwareId, facts);
    this.repository
      .updateModule(hardwareId, facts)
      .catch(ignoreReportedFailure);
  }

  async deleteModule(hardwareId: string): Promise<void> {
    await this.repository.deleteModule(hardwareId);
    this.store.setState({
      modules: this.modules.filter(
        (module) => module.hardwareId !== hardwareId,
      ),
    });
  }

  private applyChanges(hardwareId: string, changes: ModuleChanges): void {
    this.store.setState({
      modules: this.modules.map((module) =>
        module.hardwareId === hardwareId ? { ...module, ...changes } : module,
      ),
    });
  }
}
