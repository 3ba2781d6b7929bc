import type { AckMode } from "@test/fakes/module/fake-ack-channel";
import type { PowerState } from "@test/fakes/module/fake-module";
import type { ReceivedCommand } from "@test/fakes/module/firmware-messages";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import type { AppDependencies } from "@/domain/ports/app-dependencies";
import { nativeExportFiles } from "@/infrastructure/device/native-export-files";
import { browserExportFiles } from "./browser-export-files";
import { createFirmwareStandIns } from "./firmware-stand-ins";
import type { LaunchOptions } from "./launch-options";
import {
  configureDemoModules,
  isDemoSeeded,
  seedDemoScenario,
} from "./scenarios/demo-scenario";
import { createSimulatedModules } from "./simulated-modules";
import { SimulatedPhone } from "./simulated-phone";
import { SimulatorStorage } from "./simulator-storage";

declare global {
  var simulator: Simulator;
}

/** Owns everything outside the app: three modules, the phone and its storage. */
export class Simulator {
  readonly modules = createSimulatedModules();
  readonly storage = new SimulatorStorage();
  readonly firmware = createFirmwareStandIns();
  readonly phone: SimulatedPhone;
  readonly dependencies: AppDependencies;
  readonly processStore = createStore(() => ({
    isAppRunning: false,
    launchCount: 0,
  }));

  private readonly options: LaunchOptions;

  constructor(options: LaunchOptions) {
    this.options = options;
    this.phone = new SimulatedPhone(this.modules, options);
    const { bleCentral, permissions, systemSettings, appState, keepAwake } =
      this.phone;
    this.dependencies = {
      ...this.firmware,
      bleCentral,
      permissions,
      systemSettings,
      appState,
      keepAwake,
      openDatabase: this.storage.openDatabase,
      settingsStorage: this.storage.settingsStorage,
      exportFiles:
        Platform.OS === "web" ? browserExportFiles : nativeExportFiles,
      createId: randomUUID,
    };
  }

  // These four control the first module, for browser tests.
  readonly setReadingFrame = (text: string | null): void =>
    this.modules[0].setReadingFrame(text);
  readonly setAckMode = (mode: AckMode): void =>
    this.modules[0].setAckMode(mode);
  readonly setPowerState = (powerState: PowerState): void =>
    this.modules[0].setPowerState(powerState);
  readonly getReceivedCommands = (): ReceivedCommand[] =>
    this.modules[0].getReceivedCommands();

  /** Prepares the state that the launch options ask for, then starts the app. */
  launchApp(): Promise<void> {
    return this.restartApp(async () => {
      if (await isDemoSeeded(this.storage)) configureDemoModules(this.modules);
      else if (this.options.isDemoRequested) await this.replaceDataWithDemo();

      if (this.options.modules === "off") this.setAllPowerStates("off");
      this.storage.database.isDiskFull = this.options.storage === "full";
      this.storage.database.failsToOpen = this.options.storage === "broken";
    });
  }

  loadDemoScenario(): Promise<void> {
    return this.restartApp(() => this.replaceDataWithDemo());
  }

  resetToFirstRun(): Promise<void> {
    return this.restartApp(async () => {
      await this.storage.eraseData();
      this.setAllPowerStates("on");
    });
  }

  /** Unmounts the app, awaits `prepareState`, and mounts it again. The modules run on. */
  async restartApp(prepareState?: () => Promise<void>): Promise<void> {
    this.processStore.setState({ isAppRunning: false });
    try {
      await prepareState?.();
    } finally {
      this.processStore.setState(({ launchCount }) => ({
        isAppRunning: true,
        launchCount: launchCount + 1,
      }));
    }
  }

  private async replaceDataWithDemo(): Promise<void> {
    await this.storage.eraseData();
    configureDemoModules(this.modules);
    await seedDemoScenario(this.storage, this.modules);
  }

  private setAllPowerStates(powerState: PowerState): void {
    for (const module of this.modules) module.setPowerState(powerState);
  }
}
