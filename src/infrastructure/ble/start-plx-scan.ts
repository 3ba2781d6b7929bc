import noop from "lodash/noop";
import { type Device, ScanMode } from "react-native-ble-plx";
import type {
  Advertisement,
  BleCentralError,
} from "@/domain/ports/ble-central";
import { convertPlxError } from "./convert-plx-error";
import type { PlxManager } from "./plx-manager";

/** The value that Bluetooth reserves for "RSSI not available". */
const RSSI_UNAVAILABLE = 127;

type ScanRequest = {
  serviceUuid: string;
  /** The scan starts when this resolves, and fails when it rejects. */
  precondition: Promise<void>;
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: BleCentralError) => void;
};

function createAdvertisement(device: Device): Advertisement {
  return {
    bleDeviceId: device.id,
    // `name` is the phone's cached copy; `localName` is the advertised one.
    name: device.localName ?? device.name,
    rssiDbm: device.rssi === RSSI_UNAVAILABLE ? null : device.rssi,
  };
}

/** Returns a function that stops this scan, and has no effect on a later one. */
export function startPlxScan(
  manager: PlxManager,
  request: ScanRequest,
): () => void {
  let isStopped = false;

  function stopScan(): void {
    if (isStopped) return;
    isStopped = true;
    manager.stopDeviceScan().catch(noop);
  }

  function failScan(error: unknown): void {
    if (isStopped) return;
    stopScan();
    request.onError(convertPlxError(error));
  }

  async function runScan(): Promise<void> {
    await request.precondition;
    if (isStopped) return;
    await manager.startDeviceScan(
      [request.serviceUuid],
      // Android's default, low-power mode listens for about 10% of the time.
      { scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (error) failScan(error);
        else if (device) request.onAdvertisement(createAdvertisement(device));
      },
    );
  }

  runScan().catch(failScan);
  return stopScan;
}
