import { BleErrorCode, ConnectionPriority } from "react-native-ble-plx";
import { createTestCentral, getFailureCode } from "./create-test-central";

jest.useFakeTimers();

const UUID = "characteristic-uuid";
const BYTES = Uint8Array.of(0x00, 0x7b, 0xff);
const BYTES_BASE64 = "AHv/";

async function openConnection() {
  const context = createTestCentral();
  const connection = await context.connectDevice();
  const onNotification = jest.fn();
  connection.subscribe(UUID, onNotification);
  return { ...context, connection, onNotification };
}

/** Returns a closed connection whose device has been connected again. */
async function openSupersededConnection() {
  const context = await openConnection();
  await context.connection.disconnect();
  void context.connectDevice();
  await jest.advanceTimersByTimeAsync(1000);
  return context;
}

describe("an open connection", () => {
  it("decodes a notification", async () => {
    const { manager, onNotification } = await openConnection();
    manager.emitNotification(UUID, BYTES_BASE64);
    expect(onNotification.mock.calls).toEqual([[BYTES]]);
  });

  it.each([
    ["writeWithResponse", true],
    ["writeWithoutResponse", false],
  ] as const)("encodes the value of %s", async (method, withResponse) => {
    const { manager, connection } = await openConnection();
    await connection[method](UUID, BYTES);
    expect(manager.writes).toEqual([
      { uuid: UUID, value: BYTES_BASE64, withResponse },
    ]);
  });

  it("rejects a failed write with gattError", async () => {
    const { connection } = await openConnection();
    const write = connection.writeWithResponse(UUID, new Uint8Array(513));
    expect(await getFailureCode(write)).toBe("gattError");
  });

  it.each([
    ["high", ConnectionPriority.High],
    ["balanced", ConnectionPriority.Balanced],
  ] as const)("requests %s priority", async (priority, expected) => {
    const { manager, connection } = await openConnection();
    await connection.requestPriority(priority);
    expect(manager.priority).toBe(expected);
  });

  it.each(["requestPriority", "disconnect"] as const)(
    "resolves %s when the library rejects it",
    async (method) => {
      const { manager, connection } = await openConnection();
      manager.isConnected = false;
      await expect(connection[method]("high")).resolves.toBeUndefined();
    },
  );
});

describe("onConnectionLost", () => {
  it("is called once when the link drops", async () => {
    const { manager, onConnectionLost } = await openConnection();
    manager.dropConnection();
    expect(onConnectionLost).toHaveBeenCalledTimes(1);
  });

  it("is called for a connection with no subscription", async () => {
    const { manager, connectDevice, onConnectionLost } = createTestCentral();
    await connectDevice();
    manager.dropConnection();
    expect(onConnectionLost).toHaveBeenCalledTimes(1);
  });

  it("is called, and the device disconnected, when a subscription fails", async () => {
    const { manager, onConnectionLost } = await openConnection();
    manager.emitMonitorError(
      UUID,
      BleErrorCode.CharacteristicNotifyChangeFailed,
    );
    expect(onConnectionLost).toHaveBeenCalledTimes(1);
    expect(manager.isConnected).toBe(false);
  });

  it("is not called for disconnect()", async () => {
    const { connection, onConnectionLost } = await openConnection();
    await connection.disconnect();
    await jest.advanceTimersByTimeAsync(1000);
    expect(onConnectionLost).not.toHaveBeenCalled();
  });
});

describe("a closed connection", () => {
  it("does not write to the next connection", async () => {
    const { manager, connection } = await openSupersededConnection();
    await expect(connection.writeWithResponse(UUID, BYTES)).rejects.toThrow();
    expect(manager.writes).toEqual([]);
  });

  it("does not disconnect the next connection", async () => {
    const { manager, connection } = await openSupersededConnection();
    await connection.disconnect();
    expect(manager.isConnected).toBe(true);
  });
});
