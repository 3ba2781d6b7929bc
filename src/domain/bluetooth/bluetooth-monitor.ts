import { createStore } from "zustand/vanilla";
import type { RemoveListener } from "@/domain/common/emitter";
import type { BluetoothProblem } from "@/domain/link/connection-status";
import type { BleCentral, BluetoothState } from "@/domain/ports/ble-central";
import type {
  BluetoothPermissions,
  PermissionStatus,
} from "@/domain/ports/device";

/** Tracks whether the phone can use Bluetooth. It touches no adapter until its first check. */
export class BluetoothMonitor {
  readonly store = createStore<{ problem: BluetoothProblem | null }>(() => ({
    problem: null,
  }));
  private permission: PermissionStatus = "granted";
  private radioState: BluetoothState = "unknown";
  private removeStateListener: RemoveListener | null = null;

  constructor(
    private readonly bleCentral: BleCentral,
    private readonly permissions: BluetoothPermissions,
  ) {}

  /** Reads the permission again, since the system can revoke it at any time. */
  async checkBluetooth(): Promise<BluetoothProblem | null> {
    return this.applyPermission(this.permissions.getStatus());
  }

  /** Shows the system's permission prompt, if it still offers one. */
  async requestPermission(): Promise<BluetoothProblem | null> {
    return this.applyPermission(this.permissions.requestAccess());
  }

  /** Does nothing before the first check, which on iOS would raise the permission prompt. */
  recheckBluetooth(): void {
    if (this.removeStateListener) void this.checkBluetooth();
  }

  dispose(): void {
    this.removeStateListener?.();
  }

  private async applyPermission(
    permission: Promise<PermissionStatus>,
  ): Promise<BluetoothProblem | null> {
    this.removeStateListener ??= this.bleCentral.subscribeToState((state) => {
      this.radioState = state;
      this.publishProblem();
    });
    this.permission = await permission;
    return this.publishProblem();
  }

  private publishProblem(): BluetoothProblem | null {
    const problem = getBluetoothProblem(this.permission, this.radioState);
    if (problem !== this.store.getState().problem) {
      this.store.setState({ problem });
    }
    return problem;
  }
}

function getBluetoothProblem(
  permission: PermissionStatus,
  radioState: BluetoothState,
): BluetoothProblem | null {
  if (radioState === "unsupported") return "unsupported";
  if (permission === "blocked" || radioState === "unauthorized") {
    return "permissionBlocked";
  }
  if (permission === "denied") return "permissionDenied";
  return radioState === "poweredOff" ? "bluetoothOff" : null;
}
