import type {
  BluetoothPermissions,
  PermissionStatus,
} from "@/domain/ports/device";

export class FakePermissions implements BluetoothPermissions {
  status: PermissionStatus = "granted";
  /** The user's answer to the prompt, which only appears while `status` is `denied`. */
  nextRequestResult: PermissionStatus = "granted";
  requestCount = 0;
  /** True after either port method was called, which on iOS raises the prompt. */
  hasBeenUsed = false;

  async getStatus(): Promise<PermissionStatus> {
    this.hasBeenUsed = true;
    return this.status;
  }

  async requestAccess(): Promise<PermissionStatus> {
    this.hasBeenUsed = true;
    this.requestCount += 1;
    if (this.status === "denied") this.status = this.nextRequestResult;
    return this.status;
  }
}
