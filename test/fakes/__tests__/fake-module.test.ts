import { createHash } from "node:crypto";
import { FakeBleCentral } from "../fake-ble-central";
import { FakeModule } from "../module/fake-module";
import { FIRMWARE_UUIDS } from "../module/firmware-messages";
import { computeImageHash } from "../module/image-hash";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectModule(options = {}) {
  const module = new FakeModule(options);
  const pendingConnection = new FakeBleCentral([module]).connect(
    module.bleDeviceId,
    {
      serviceUuid: FIRMWARE_UUIDS.service,
      timeoutMs: 1000,
      signal: new AbortController().signal,
      refreshGatt: false,
      onConnectionLost: () => {},
    },
  );
  await jest.advanceTimersByTimeAsync(100);
  const connection = await pendingConnection;
  const collectMessages = (uuid) => {
    const texts = [];
    connection.subscribe(uuid, (bytes) =>
      texts.push(new TextDecoder().decode(bytes)),
    );
    return texts;
  };
  const frames = collectMessages(FIRMWARE_UUIDS.readings);
  const acks = collectMessages(FIRMWARE_UUIDS.ack);
  const sendCommand = async (command) => {
    const bytes = Buffer.from(JSON.stringify({ id: "a1", ...command }));
    void connection.writeWithResponse(FIRMWARE_UUIDS.command, bytes);
    await jest.advanceTimersByTimeAsync(50);
    return JSON.parse(acks.pop() ?? "null");
  };
  const readFrameAfter = async (delayMs) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    return JSON.parse(frames.at(-1));
  };
  return { module, connection, frames, sendCommand, readFrameAfter };
}

it("sends the reservoir's values in a frame", async () => {
  const { readFrameAfter } = await connectModule();

  expect(await readFrameAfter(1000)).toMatchObject({
    ph: 6.12,
    ec: 1.84,
    t: 21.4,
    st: [1, 1, 1],
  });
});

it("truncates a frame to 20 bytes at MTU 23", async () => {
  const { frames } = await connectModule({ mtu: 23 });

  await jest.advanceTimersByTimeAsync(1000);

  expect(frames[0]).toHaveLength(20);
});

it("mixes a dose into the reservoir within 5 minutes", async () => {
  const { sendCommand, readFrameAfter } = await connectModule();

  await sendCommand({ cmd: "dose", pump: "phDown", sec: 5 });

  expect(await readFrameAfter(305_000)).toMatchObject({
    ph: 5.77,
    st: [1, 1, 1],
  });
});

it("runs the pump when only the ack is dropped", async () => {
  const { module, sendCommand } = await connectModule();
  module.acks.dropNextAcks(1, "dose");

  const ack = await sendCommand({ cmd: "dose", pump: "phUp", sec: 5 });

  expect([ack, module.pumps.isRunning]).toEqual([null, true]);
});

it("reads true after a two-point calibration of a worn probe", async () => {
  const { module, sendCommand, readFrameAfter } = await connectModule();
  module.probes.setPhCondition("worn");

  await sendCommand({ cmd: "cal_start", probe: "ph", mode: "multi" });
  for (const reference of [7, 4]) {
    module.probes.moveProbe("ph", reference);
    await jest.advanceTimersByTimeAsync(15_000);
    await sendCommand({ cmd: "cal_point", reference });
  }
  await sendCommand({ cmd: "cal_commit" });
  module.probes.moveProbe("ph", "reservoir");

  expect((await readFrameAfter(15_000)).ph).toBeCloseTo(6.12, 1);
});

it("reboots into the next version after a verified image", async () => {
  const { module, connection, sendCommand } = await connectModule();
  const image = Uint8Array.of(1, 2, 3);
  const sha256 = createHash("sha256").update(image).digest("hex");

  await sendCommand({ cmd: "ota_begin", sizeBytes: image.length, sha256 });
  await connection.writeWithoutResponse(
    FIRMWARE_UUIDS.ota,
    Uint8Array.of(0, 0, 0, 0, ...image),
  );
  await sendCommand({ cmd: "ota_end" });
  await jest.advanceTimersByTimeAsync(5000);

  expect([module.firmwareVersion, module.isConnected]).toEqual([
    "1.4.2",
    false,
  ]);
});

it("holds no timer after a disconnect", async () => {
  const { connection } = await connectModule();

  await connection.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([0, 55, 56, 64, 5000])(
  "hashes an image of %i bytes as Node's SHA-256 does",
  (length) => {
    const image = Uint8Array.from({ length }, (_, index) => index * 7);

    expect(computeImageHash(image)).toBe(
      createHash("sha256").update(image).digest("hex"),
    );
  },
);
