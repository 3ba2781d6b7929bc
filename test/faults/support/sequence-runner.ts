import type { TestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeAppState } from "@test/fakes/fake-app-state";
import { FakeBleCentral } from "@test/fakes/fake-ble-central";
import { FakeModule } from "@test/fakes/module/fake-module";
import { TEST_START_TIME } from "@test/support/fake-timers";
import { seedSavedModules } from "@test/support/seed-installation";
import {
  CONNECT_DURATION_MS,
  getModuleServices,
  launchServices,
} from "@test/support/start-services";
import type { AppServices } from "@/composition/create-app-services";
import type { Database } from "@/domain/ports/storage";
import { RelayReportMonitor } from "./relay-report-monitor";
import type { SequenceStep } from "./sequence-actions";
import { SpinnerMonitor } from "./spinner-monitor";

/** Longer than a command's timeout, so that the last action has an outcome. */
const FINAL_PAUSE_MS = 3100;

/** Like `jest.advanceTimersByTimeAsync`, without its real millisecond per timer. */
async function advanceTimers(durationMs: number): Promise<void> {
  if (durationMs === 0) return;
  const flushPromises = () =>
    new Promise((resolve) => process.nextTick(resolve));
  let isElapsed = false;
  setTimeout(() => {
    isElapsed = true;
  }, durationMs);
  await flushPromises();
  while (!isElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Plays one sequence against the app's services and two modules, and records what happened. */
export class SequenceRunner {
  readonly modules = ["HC-A", "HC-B"].map(
    (hardwareId) => new FakeModule({ hardwareId, relayCount: 2 }),
  );
  /** By module index. A dose's `sec` is unique in the sequence, and so identifies its tap. */
  readonly taps: object[][] = [[], []];
  readonly relayMonitors = this.modules.map(
    (module) => new RelayReportMonitor(module),
  );
  readonly spinnerMonitor = new SpinnerMonitor();
  private readonly dependencies: TestDependencies;
  private app!: AppServices;
  private killProcess = (): void => {};
  private doseTapCount = 0;

  /** Sequences share the database and the unused ports, which cost as much to create as a sequence to play. */
  constructor(sharedDependencies: TestDependencies) {
    this.dependencies = {
      ...sharedDependencies,
      modules: this.modules,
      bleCentral: new FakeBleCentral(this.modules),
      appState: new FakeAppState(),
    };
  }

  async runSequence(steps: SequenceStep[]): Promise<void> {
    jest.setSystemTime(TEST_START_TIME);
    await this.dependencies.database.execAsync("DELETE FROM modules");
    await seedSavedModules(this.dependencies);
    await this.launchApp();
    await advanceTimers(CONNECT_DURATION_MS);
    for (const { action, pauseMs } of steps) {
      if (action.type === "killApp") {
        this.killProcess();
        await this.launchApp();
      } else {
        this.performAction(action);
      }
      await advanceTimers(pauseMs);
    }
    await advanceTimers(FINAL_PAUSE_MS);
    this.killProcess();
    this.dependencies.database.isDiskFull = false;
    jest.clearAllTimers();
  }

  /** A killed process writes nothing more, so its database calls never settle. */
  private async launchApp(): Promise<void> {
    const { database } = this.dependencies;
    let isKilled = false;
    const processDatabase: Database = {
      execAsync: (sql) => database.execAsync(sql),
      getAllAsync: (sql, params) => database.getAllAsync(sql, params),
      runAsync: (sql, params) =>
        isKilled ? new Promise(() => {}) : database.runAsync(sql, params),
    };
    this.app = await launchServices({
      ...this.dependencies,
      openDatabase: async () => processDatabase,
    });
    const stopMonitors = this.modules.flatMap((module, index) => {
      const services = getModuleServices(this.app, module);
      return [
        this.relayMonitors[index].watchRelays(services.relays),
        this.spinnerMonitor.watchServices(services),
      ];
    });
    this.killProcess = () => {
      isKilled = true;
      for (const stopMonitor of stopMonitors) stopMonitor();
      this.app.dispose();
    };
  }

  private performAction(action: SequenceStep["action"]): void {
    const module = this.modules[action.moduleIndex];
    const taps = this.taps[action.moduleIndex];
    const { dosing, link, relays } = getModuleServices(this.app, module);
    switch (action.type) {
      case "tapDose":
        this.doseTapCount += 1;
        taps.push({ cmd: "dose", pump: action.pump, sec: this.doseTapCount });
        void dosing.startDose({
          pump: action.pump,
          requestedSec: this.doseTapCount,
        });
        break;
      case "tapRelay":
        taps.push({ cmd: "relay", index: action.relayIndex, on: action.on });
        void relays.switchRelay(action.relayIndex, action.on);
        break;
      case "tapStop":
        void dosing.stopDose();
        break;
      case "tapReconnect":
        void link.connectModule();
        break;
      case "dismissAlert":
        dosing.dismissAlert();
        break;
      case "loseAcks":
        module.acks.dropNextAcks(action.count);
        break;
      case "delayAcks":
        module.acks.delayMs = action.delayMs;
        break;
      case "setAckMode":
        module.setAckMode(action.mode);
        break;
      case "omitRefusalIds":
        module.acks.omitsRefusalIds = true;
        break;
      case "flipRelayOnModule":
        module.setRelayStates(
          module
            .getRelayStates()
            .map((on, index) => (index === action.relayIndex ? !on : on)),
        );
        break;
      case "dropLink":
        module.dropLink();
        break;
      case "rebootModule":
        module.reboot();
        break;
      case "setForeground":
        this.dependencies.appState.setForeground(action.isForeground);
        break;
      case "setDiskFull":
        this.dependencies.database.isDiskFull = action.isFull;
        break;
      case "jumpClock":
        jest.setSystemTime(Date.now() + action.offsetMs);
        break;
    }
  }
}
