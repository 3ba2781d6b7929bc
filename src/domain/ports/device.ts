import type { RemoveListener } from "@/domain/common/emitter";

/** After `denied` the system can prompt again; after `blocked` only its settings can grant. */
export type PermissionStatus = "granted" | "denied" | "blocked";

/** On iOS either method raises the prompt once, so neither is called before onboarding. */
export interface BluetoothPermissions {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
}

/** No method rejects. */
export interface SystemSettings {
  /** False on iOS, which has no way to turn Bluetooth on from an app. */
  readonly canEnableBluetooth: boolean;
  enableBluetooth(): Promise<void>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

export interface AppStateSource {
  /** Reports changes only. The iOS `inactive` state counts as foreground. */
  subscribe(listener: (isForeground: boolean) => void): RemoveListener;
}

/** The display stays on while at least one tag is active. */
export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}
