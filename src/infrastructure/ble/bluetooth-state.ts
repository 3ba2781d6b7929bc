import {
  type BleCentral,
  BleCentralError,
  type BleFailureCode,
  type BluetoothState,
} from "@/domain/ports/ble-central";

type KnownState = Exclude<BluetoothState, "unknown">;
export type BluetoothStateSource = Pick<BleCentral, "subscribeToState">;

const FAILURE_CODES: Record<
  Exclude<KnownState, "poweredOn">,
  BleFailureCode
> = {
  poweredOff: "bluetoothOff",
  unauthorized: "permissionDenied",
  unsupported: "unsupported",
};

/** Has no timeout: on iOS the state is unknown for as long as the permission prompt is open. */
export function waitForKnownState(
  source: BluetoothStateSource,
): Promise<KnownState> {
  return new Promise((resolve) => {
    const removeListener = source.subscribeToState((state) => {
      if (state === "unknown") return;
      removeListener();
      resolve(state);
    });
  });
}

/** Android reports a connect with the radio off as a GATT error, so the state is read first. */
export async function requirePoweredOn(
  source: BluetoothStateSource,
): Promise<void> {
  const state = await waitForKnownState(source);
  if (state !== "poweredOn") {
    throw new BleCentralError(
      FAILURE_CODES[state],
      `Bluetooth state must be poweredOn, got ${state}`,
    );
  }
}
