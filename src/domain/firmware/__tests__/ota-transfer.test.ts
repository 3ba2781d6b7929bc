import { createFirmwareImage } from "@test/fakes/firmware/fake-release-server";
import { FakeModule } from "@test/fakes/module/fake-module";
import { createSeededRandom } from "@test/fakes/seeded-random";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  checkForRelease,
  performUpdate,
  startWithRelease,
} from "@test/support/firmware-update";
import { startConnectedModule } from "@test/support/start-services";
import fc from "fast-check";

installFakeTimers();

async function startWithImage(image: Uint8Array, mtu = 247) {
  const context = await startConnectedModule(new FakeModule({ mtu }));
  context.dependencies.releaseSource.publishRelease("1.4.2", image);
  await checkForRelease(context);
  return context;
}

const faults = fc.record({
  seed: fc.nat(),
  sizeBytes: fc.integer({ min: 1, max: 40_000 }),
  chunkLossPercent: fc.integer({ min: 0, max: 5 }),
  statusLossPercent: fc.integer({ min: 0, max: 20 }),
  dropPercent: fc.integer({ min: 0, max: 100 }),
});

it.each([185, 247, 517])(
  "delivers an identical image at MTU %d despite losses and a dropped link",
  async (mtu) => {
    const property = fc.asyncProperty(faults, async (fault) => {
      const image = createFirmwareImage(fault.sizeBytes, fault.seed);
      const context = await startWithImage(image, mtu);
      const { ota } = context.module;
      const random = createSeededRandom(fault.seed);
      ota.isChunkLost = () => random() * 100 < fault.chunkLossPercent;
      ota.isStatusLost = () => random() * 100 < fault.statusLossPercent;
      ota.dropLinkAtOffset = (image.length * fault.dropPercent) / 100;

      expect(await performUpdate(context)).toMatchObject({
        failure: "linkLost",
      });
      expect((await performUpdate(context)).status).toBe("installed");
      expect(Buffer.compare(ota.installedImage ?? Buffer.of(), image)).toBe(0);
      context.app.dispose();
    });
    await fc.assert(property, { seed: mtu, numRuns: 20 });
  },
  60_000,
);

it("resumes from the module's offset", async () => {
  const chunkSize = 240;
  const context = await startWithImage(createFirmwareImage(100 * chunkSize));
  const { ota } = context.module;
  ota.dropLinkAtOffset = 60 * chunkSize;
  await performUpdate(context);
  ota.writeCount = 0;
  await performUpdate(context);
  expect(ota.writeCount).toBe(40);
});

it("writes at most 8 KiB unconfirmed, and resends it 3 times", async () => {
  const context = await startWithRelease();
  context.module.ota.isChunkLost = () => true;
  await performUpdate(context);
  expect(context.module.ota.writeCount).toBe(4 * Math.floor(8192 / 240));
});

it("continues after a write that never settles", async () => {
  const context = await startWithRelease();
  jest
    .spyOn(context.module.ota, "receiveWrite")
    .mockReturnValueOnce(new Promise(() => {}));
  expect((await performUpdate(context)).status).toBe("installed");
});

it("publishes progress at most 10 times in any second", async () => {
  const context = await startWithImage(createFirmwareImage(200_000), 517);
  const timesMs: number[] = [];
  context.services.firmwareUpdater.store.subscribe(({ update }) => {
    if (update.status === "running") timesMs.push(performance.now());
  });
  await performUpdate(context);
  const countsPerSecond = timesMs.map(
    (startMs) =>
      timesMs.filter((ms) => ms >= startMs && ms < startMs + 1000).length,
  );
  expect(Math.max(...countsPerSecond)).toBeLessThanOrEqual(10);
});
