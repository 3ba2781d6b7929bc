import { BleError, BleErrorCode } from "react-native-ble-plx";
import {
  BleCentralError,
  type BleFailureCode,
} from "@/domain/ports/ble-central";

const FAILURE_CODES: Partial<Record<BleErrorCode, BleFailureCode>> = {
  // The library's own timeout can surface as a cancellation. A cancellation
  // that the app requested is reported before the library rejects.
  [BleErrorCode.OperationCancelled]: "timeout",
  [BleErrorCode.OperationTimedOut]: "timeout",
  [BleErrorCode.InvalidIdentifiers]: "unknownDevice",
  [BleErrorCode.DeviceNotFound]: "unknownDevice",
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.ScanStartFailed]: "scanThrottled",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

/** An error with no more specific code becomes `gattError`. */
export function convertPlxError(error: unknown): BleCentralError {
  if (error instanceof BleCentralError) return error;
  if (error instanceof BleError) {
    return new BleCentralError(
      FAILURE_CODES[error.errorCode] ?? "gattError",
      `${error.message} (errorCode ${error.errorCode}, reason ${error.reason})`,
    );
  }
  return new BleCentralError("gattError", String(error));
}
