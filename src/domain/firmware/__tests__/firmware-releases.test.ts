import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { createFirmwareImage } from "@test/fakes/firmware/fake-release-server";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceUntilSettled,
  checkForRelease,
  listOtaCommands,
  performUpdate,
  startWithRelease,
} from "@test/support/firmware-update";
import { seedSavedModules } from "@test/support/seed-installation";
import {
  getModuleServices,
  startConnectedModule,
  startServices,
} from "@test/support/start-services";

installFakeTimers();

async function startWithDownloadedImage() {
  const context = await startWithRelease();
  await advanceUntilSettled(context.app.firmwareReleases.prepareImage());
  return context;
}

describe("the check", () => {
  it("makes no request while offline", async () => {
    const { app, dependencies } = await startConnectedModule();
    dependencies.network.isConnected = false;
    await checkForRelease({ app });
    expect(app.firmwareReleases.store.getState().checkStatus).toBe("failed");
    expect(dependencies.releaseSource.checkCount).toBe(0);
  });

  it.each([
    [9999, "checking"],
    [10_000, "failed"],
  ])("with no answer after %d ms is %s", async (durationMs, expected) => {
    const { app, dependencies } = await startConnectedModule();
    dependencies.releaseSource.checkMode = "silent";
    void app.firmwareReleases.checkForRelease();
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(app.firmwareReleases.store.getState().checkStatus).toBe(expected);
  });

  it("keeps the cached release when it fails", async () => {
    const { app, dependencies } = await startWithRelease();
    dependencies.releaseSource.checkMode = "failing";
    await checkForRelease({ app });
    expect(app.firmwareReleases.cached?.release.version).toBe("1.4.2");
  });

  it("does not replace the release of a running update", async () => {
    const context = await startWithRelease();
    const { releaseSource } = context.dependencies;
    releaseSource.release = { ...releaseSource.release, version: "1.5.0" };
    void context.app.firmwareReleases.checkForRelease();
    await performUpdate(context);
    expect(context.app.firmwareReleases.cached?.release.version).toBe("1.4.2");
  });
});

describe("the kept file", () => {
  it("installs after an app restart with no network", async () => {
    const { app, dependencies, module } = await startWithDownloadedImage();
    app.dispose();
    dependencies.network.isConnected = false;
    const services = getModuleServices(
      await startServices(dependencies),
      module,
    );
    expect((await performUpdate({ services })).status).toBe("installed");
  });

  it("is verified again before an install", async () => {
    const context = await startWithDownloadedImage();
    context.dependencies.firmwareFiles.file?.fill(0, 0, 8);
    expect(await performUpdate(context)).toMatchObject({ stage: "verify" });
    expect(listOtaCommands(context.module)).toEqual([]);
  });

  it("is downloaded again when it is missing", async () => {
    const context = await startWithDownloadedImage();
    context.dependencies.firmwareFiles.file = null;
    expect((await performUpdate(context)).status).toBe("installed");
  });

  it("survives a check that returns the same release", async () => {
    const context = await startWithDownloadedImage();
    await checkForRelease(context);
    await performUpdate(context);
    expect(context.dependencies.releaseSource.downloadCount).toBe(1);
  });

  it("is deleted when another release supersedes it", async () => {
    const { app, dependencies } = await startWithDownloadedImage();
    dependencies.releaseSource.publishRelease("1.5.0", createFirmwareImage(9));
    await checkForRelease({ app });
    expect(dependencies.firmwareFiles.file).toBeNull();
    expect(app.firmwareReleases.cached?.isDownloaded).toBe(false);
  });

  it("is deleted only when the last module has installed it", async () => {
    const modules = [new FakeModule(), new FakeModule({ hardwareId: "HC-2" })];
    const dependencies = createTestDependencies({ modules });
    await seedSavedModules(dependencies);
    const app = await startServices(dependencies);
    await checkForRelease({ app });
    const isKeptAfterUpdate = [];
    for (const module of modules) {
      await performUpdate({ services: getModuleServices(app, module) });
      isKeptAfterUpdate.push(dependencies.firmwareFiles.file !== null);
    }
    expect(isKeptAfterUpdate).toEqual([true, false]);
  });

  it("is downloaded once when an update joins a download", async () => {
    const context = await startWithRelease();
    void context.app.firmwareReleases.prepareImage();
    expect((await performUpdate(context)).status).toBe("installed");
    expect(context.dependencies.releaseSource.downloadCount).toBe(1);
  });
});
