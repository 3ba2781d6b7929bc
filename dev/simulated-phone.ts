import { FakeAppState } from "@test/fakes/fake-app-state";
import { FakeBleCentral } from "@test/fakes/fake-ble-central";
import { FakeKeepAwake } from "@test/fakes/fake-keep-awake";
import { FakePermissions } from "@test/fakes/fake-permissions";
import type { FakeModule } from "@test/fakes/module/fake-module";
import type { PermissionStatus, SystemSettings } from "@/domain/ports/device";
import { nativeAppState } from "@/infrastructure/device/native-app-state";
import type { LaunchOptions } from "./launch-options";

const SETTINGS_VISIT_DURATION_MS = 1000;

/** The radio, permission and lifecycle of a phone. */
export class SimulatedPhone {
  readonly bleCentral: FakeBleCentral;
  readonly permissions = new FakePermissions();
  readonly appState = new FakeAppState();
  readonly keepAwake = new FakeKeepAwake();
  readonly systemSettings: SystemSettings;

  constructor(modules: FakeModule[], options: LaunchOptions) {
    this.bleCentral = new FakeBleCentral(modules);
    this.bleCentral.isLocationEnabled = options.location === "on";
    if (options.bluetooth === "off") this.bleCentral.setState("poweredOff");
    if (options.bluetooth === "unsupported") {
      this.bleCentral.setState("unsupported");
    }
    this.setPermission(options.permission);
    nativeAppState.subscribe((isForeground) =>
      this.appState.setForeground(isForeground),
    );

    // The simulated user does what the app asks for in the system's settings.
    this.systemSettings = {
      canEnableBluetooth: options.platform === "android",
      enableBluetooth: async () => this.bleCentral.setState("poweredOn"),
      openAppSettings: async () =>
        this.visitSettings(() => this.setPermission("granted")),
      openLocationSettings: async () =>
        this.visitSettings(() => {
          this.bleCentral.isLocationEnabled = true;
        }),
    };
  }

  /** Also sets the answer to the next prompt. Revoking drops every connection. */
  setPermission(status: PermissionStatus): void {
    this.permissions.status = status;
    this.permissions.nextRequestResult = status;
    const state = this.bleCentral.getState();
    if (status !== "blocked" && state === "unauthorized") {
      this.bleCentral.setState("poweredOn");
    }
    if (status === "blocked" && state === "poweredOn") {
      this.bleCentral.setState("unauthorized");
    }
    if (status === "denied") {
      for (const module of this.bleCentral.modules) module.dropLink();
    }
  }

  private visitSettings(applyChange: () => void): void {
    this.appState.setForeground(false);
    setTimeout(() => {
      applyChange();
      this.appState.setForeground(true);
    }, SETTINGS_VISIT_DURATION_MS);
  }
}
