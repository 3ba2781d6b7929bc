import { Platform } from "react-native";
import { State } from "react-native-ble-plx";
import {
  CONNECT_TIMEOUT_MS,
  createTestCentral,
  flushPromises,
  getFailureCode,
} from "./create-test-central";

jest.useFakeTimers();

describe("connect", () => {
  it.each([
    [185, 185],
    [517, 515],
  ])("reports a negotiated MTU of %d as %d", async (mtu, expectedMtu) => {
    const { manager, connectDevice } = createTestCentral();
    manager.negotiatedMtu = mtu;
    expect((await connectDevice()).mtu).toBe(expectedMtu);
  });

  it.each([
    [false, { timeout: CONNECT_TIMEOUT_MS }],
    [true, { timeout: CONNECT_TIMEOUT_MS, refreshGatt: "OnConnected" }],
  ])("with refreshGatt %s passes %j", async (refreshGatt, expected) => {
    const { manager, connectDevice } = createTestCentral();
    await connectDevice({ refreshGatt });
    expect(manager.connectOptions).toEqual(expected);
  });

  it("connects once the state is no longer unknown", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.setState(State.Unknown);
    const result = getFailureCode(connectDevice());
    await flushPromises();
    expect(manager.isConnected).toBe(false);
    manager.setState(State.PoweredOn);
    expect(await result).toBeNull();
  });

  it("rejects with bluetoothOff when the radio is off", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.setState(State.PoweredOff);
    expect(await getFailureCode(connectDevice())).toBe("bluetoothOff");
  });

  it("rejects with unknownDevice for an id that the phone does not know", async () => {
    const { connectDevice } = createTestCentral();
    const result = getFailureCode(connectDevice({}, "other-id"));
    expect(await result).toBe("unknownDevice");
  });

  it.each([
    [2, "timeout"],
    [3, "timeout"],
    [200, "gattError"],
    [201, "gattError"],
  ])("rejects error %d as %s", async (errorCode, code) => {
    const { manager, connectDevice } = createTestCentral();
    manager.connectErrorCode = errorCode;
    expect(await getFailureCode(connectDevice())).toBe(code);
  });

  it("reports no loss when the link drops during discovery", async () => {
    const { manager, connectDevice, onConnectionLost } = createTestCentral();
    manager.discoveryOutcome = "pending";
    void getFailureCode(connectDevice());
    await flushPromises();
    manager.dropConnection();
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it("disconnects when discovery fails", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.discoveryOutcome = "failure";
    await getFailureCode(connectDevice());
    expect(manager.isConnected).toBe(false);
  });

  it("rejects a second connect and keeps the open connection", async () => {
    const { connectDevice, onConnectionLost } = createTestCentral();
    await connectDevice();
    expect(await getFailureCode(connectDevice())).toBe("gattError");
    expect(onConnectionLost).not.toHaveBeenCalled();
  });
});

describe("timeoutMs", () => {
  it.each([
    ["the device is out of range", { isInRange: false }],
    ["discovery never ends", { discoveryOutcome: "pending" }],
  ])("cancels the attempt when %s", async (_, behaviour) => {
    const { manager, connectDevice } = createTestCentral();
    Object.assign(manager, behaviour);
    const result = getFailureCode(connectDevice());
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(await result).toBe("timeout");
    expect(manager.isConnected || manager.isConnectPending).toBe(false);
  });

  it("does not connect when the state becomes known after the timeout", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.setState(State.Unknown);
    void getFailureCode(connectDevice());
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    manager.setState(State.PoweredOn);
    await flushPromises();
    expect(manager.isConnected).toBe(false);
  });

  it("does not apply to an open connection", async () => {
    const { manager, connectDevice } = createTestCentral();
    await connectDevice();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(manager.isConnected).toBe(true);
  });
});

describe("signal", () => {
  it("rejects with cancelled when already aborted", async () => {
    const { connectDevice } = createTestCentral();
    const controller = new AbortController();
    controller.abort();
    const result = getFailureCode(connectDevice({ signal: controller.signal }));
    expect(await result).toBe("cancelled");
  });

  it.each(Array.from({ length: 12 }, (_, index) => index))(
    "leaves no attempt pending when aborted after %d microtasks",
    async (microtaskCount) => {
      const { manager, connectDevice } = createTestCentral();
      manager.isInRange = false;
      const controller = new AbortController();
      const result = getFailureCode(
        connectDevice({ signal: controller.signal }),
      );
      for (let index = 0; index < microtaskCount; index++) await null;
      controller.abort();
      await flushPromises();
      expect(await result).toBe("cancelled");
      expect(manager.isConnectPending).toBe(false);
    },
  );

  it("does not apply to an open connection", async () => {
    const { manager, connectDevice } = createTestCentral();
    const controller = new AbortController();
    await connectDevice({ signal: controller.signal });
    controller.abort();
    expect(manager.isConnected).toBe(true);
  });
});

describe("a later connect of the same device", () => {
  it.each([
    ["is confirmed", true],
    ["is never confirmed", false],
  ])("stays open after a disconnect that %s", async (_, isCancelConfirmed) => {
    const { manager, connectDevice } = createTestCentral();
    manager.isCancelConfirmed = isCancelConfirmed;
    void (await connectDevice()).disconnect();
    void connectDevice();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(manager.isConnected).toBe(true);
  });

  it("stays open directly after an aborted connect", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.isInRange = false;
    const controller = new AbortController();
    void getFailureCode(connectDevice({ signal: controller.signal }));
    await flushPromises();
    controller.abort();
    manager.isInRange = true;
    void connectDevice();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);
    expect(manager.isConnected).toBe(true);
  });

  it("ignores a disconnect event that arrives while it is pending", async () => {
    const { manager, connectDevice } = createTestCentral();
    manager.isInRange = false;
    void getFailureCode(connectDevice());
    await flushPromises();
    manager.emitDisconnectEvent();
    expect(manager.isConnectPending).toBe(true);
  });
});

it("starts a connect behind a pending one only after that ends on Android, and at once on iOS", async () => {
  const { manager, connectDevice } = createTestCentral();
  const startTimesMs = [];
  const testStartMs = Date.now();
  manager.connectToDevice = () => {
    startTimesMs.push(Date.now() - testStartMs);
    return new Promise(() => {});
  };

  const failures = ["absent", "next"].map((deviceId) =>
    getFailureCode(connectDevice({}, deviceId)),
  );
  await jest.advanceTimersByTimeAsync(2 * CONNECT_TIMEOUT_MS);

  expect(await Promise.all(failures)).toEqual(["timeout", "timeout"]);
  expect(startTimesMs).toEqual([
    0,
    Platform.OS === "android" ? CONNECT_TIMEOUT_MS : 0,
  ]);
});
