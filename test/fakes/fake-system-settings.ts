import type { SystemSettings } from "@/domain/ports/device";

export type SystemSettingsCall =
  "enableBluetooth" | "openAppSettings" | "openLocationSettings";

export class FakeSystemSettings implements SystemSettings {
  canEnableBluetooth = true;
  readonly calls: SystemSettingsCall[] = [];

  async enableBluetooth(): Promise<void> {
    this.calls.push("enableBluetooth");
  }

  async openAppSettings(): Promise<void> {
    this.calls.push("openAppSettings");
  }

  async openLocationSettings(): Promise<void> {
    this.calls.push("openLocationSettings");
  }
}
