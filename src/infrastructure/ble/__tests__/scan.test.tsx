import { BleErrorCode, ScanMode, State } from "react-native-ble-plx";
import {
  createTestCentral,
  flushPromises,
  SERVICE_UUID,
} from "./create-test-central";

jest.useFakeTimers();

async function startScan(state = State.PoweredOn) {
  const { central, manager } = createTestCentral();
  manager.setState(state);
  const onAdvertisement = jest.fn();
  const onError = jest.fn();
  const stopScan = central.startScan(SERVICE_UUID, onAdvertisement, onError);
  await flushPromises();
  return { central, manager, onAdvertisement, onError, stopScan };
}

describe("manager", () => {
  it("is not created before the first call", () => {
    expect(createTestCentral().createManager).not.toHaveBeenCalled();
  });

  it("is created once", async () => {
    const { central, createManager, connectDevice } = createTestCentral();
    central.subscribeToState(jest.fn());
    await connectDevice();
    expect(createManager).toHaveBeenCalledTimes(1);
  });
});

describe("subscribeToState", () => {
  it("reports the current state, then each change", async () => {
    const { central, manager } = createTestCentral();
    const listener = jest.fn();
    central.subscribeToState(listener);
    await flushPromises();
    manager.setState(State.Resetting);
    manager.setState(State.PoweredOff);
    expect(listener.mock.calls.flat()).toEqual([
      "poweredOn",
      "unknown",
      "poweredOff",
    ]);
  });
});

describe("startScan", () => {
  it("scans for the service in low-latency mode", async () => {
    const { manager } = await startScan();
    expect(manager.scans).toMatchObject([
      {
        serviceUuids: [SERVICE_UUID],
        options: { scanMode: ScanMode.LowLatency },
      },
    ]);
  });

  it.each([
    [{ localName: "Advertised", name: "Cached" }, { name: "Advertised" }],
    [{ name: "Cached" }, { name: "Cached" }],
    [{}, { name: null }],
    [{ rssi: -61 }, { rssiDbm: -61 }],
    [{ rssi: 127 }, { rssiDbm: null }],
  ])("reports the result %j as %j", async (result, expected) => {
    const { manager, onAdvertisement } = await startScan();
    manager.emitScanResult(result);
    expect(onAdvertisement.mock.calls).toMatchObject([
      [{ bleDeviceId: manager.deviceId, ...expected }],
    ]);
  });

  it("starts once the state is no longer unknown", async () => {
    const { manager } = await startScan(State.Unknown);
    manager.setState(State.PoweredOn);
    await flushPromises();
    expect(manager.scans).toHaveLength(1);
  });

  it("does not start after a stop in the unknown state", async () => {
    const { manager, stopScan } = await startScan(State.Unknown);
    stopScan();
    manager.setState(State.PoweredOn);
    await flushPromises();
    expect(manager.scans).toEqual([]);
  });

  it.each([
    [State.PoweredOff, "bluetoothOff"],
    [State.Unauthorized, "permissionDenied"],
    [State.Unsupported, "unsupported"],
  ])("fails in state %s with %s", async (state, code) => {
    const { onError } = await startScan(state);
    expect(onError.mock.calls).toMatchObject([[{ code }]]);
  });

  it.each([
    [100, "unsupported"],
    [101, "permissionDenied"],
    [102, "bluetoothOff"],
    [600, "scanThrottled"],
    [601, "locationOff"],
  ])("reports error %d as %s", async (errorCode, code) => {
    const { manager, onError } = await startScan();
    manager.emitScanError(errorCode);
    expect(onError.mock.calls).toMatchObject([[{ code }]]);
  });

  it("stops after an error", async () => {
    const { manager } = await startScan();
    manager.emitScanError(BleErrorCode.ScanStartFailed);
    expect(manager.scans).toEqual([]);
  });

  it("stops a running scan before starting another", async () => {
    const { central, manager } = await startScan();
    central.startScan("other-uuid", jest.fn(), jest.fn());
    await flushPromises();
    expect(manager.scans).toMatchObject([{ serviceUuids: ["other-uuid"] }]);
  });

  it("ignores the stop function of an earlier scan", async () => {
    const { central, manager, stopScan } = await startScan();
    central.startScan(SERVICE_UUID, jest.fn(), jest.fn());
    await flushPromises();
    stopScan();
    expect(manager.scans).toHaveLength(1);
  });
});
