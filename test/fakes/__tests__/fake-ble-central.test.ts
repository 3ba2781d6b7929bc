import { FakeBleCentral } from "../fake-ble-central";
import { FakeModule } from "../module/fake-module";
import { FIRMWARE_UUIDS } from "../module/firmware-messages";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createRadio() {
  const module = new FakeModule();
  const central = new FakeBleCentral([module]);
  const controller = new AbortController();
  const onConnectionLost = jest.fn();
  /** Resolves to "connected" or the failure code. */
  const connectModule = async () => {
    const outcome = central
      .connect(module.bleDeviceId, {
        serviceUuid: FIRMWARE_UUIDS.service,
        timeoutMs: 1000,
        signal: controller.signal,
        refreshGatt: false,
        onConnectionLost,
      })
      .then(
        () => "connected",
        (error) => error.code,
      );
    await jest.advanceTimersByTimeAsync(1000);
    return outcome;
  };
  return { module, central, controller, onConnectionLost, connectModule };
}

it("times out when the module is off", async () => {
  const { module, connectModule } = createRadio();
  module.setPowerState("off");

  expect(await connectModule()).toBe("timeout");
});

it("cancels a pending connect when its signal aborts", async () => {
  const { controller, connectModule } = createRadio();

  const outcome = connectModule();
  controller.abort();

  expect(await outcome).toBe("cancelled");
});

it("connects after the injected failures", async () => {
  const { central, connectModule } = createRadio();
  central.failNextConnects(1, "gattError");

  expect([await connectModule(), await connectModule()]).toEqual([
    "gattError",
    "connected",
  ]);
});

it("reports a lost connection when Bluetooth turns off", async () => {
  const { central, onConnectionLost, connectModule } = createRadio();
  await connectModule();

  central.setState("poweredOff");

  expect(onConnectionLost).toHaveBeenCalledTimes(1);
});

it("keeps the link of a powered-off module up for linkTimeoutMs", async () => {
  const { module, central, connectModule } = createRadio();
  await connectModule();

  module.setPowerState("off", 5000);
  await jest.advanceTimersByTimeAsync(4999);
  const countBeforeTimeout = central.openConnectionCount;
  await jest.advanceTimersByTimeAsync(1);

  expect([countBeforeTimeout, central.openConnectionCount]).toEqual([1, 0]);
});

it("throttles the sixth scan in 30 s", async () => {
  const { central } = createRadio();
  const errorCodes = [];

  for (let index = 0; index < 6; index++) {
    central.startScan(
      FIRMWARE_UUIDS.service,
      () => {},
      (error) => errorCodes.push(error.code),
    );
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(errorCodes).toEqual(["scanThrottled"]);
});
