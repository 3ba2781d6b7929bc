import type { AppCore, ModuleCore } from "@/composition/core";
import type { FirmwareReleases } from "@/domain/firmware/firmware-releases";
import { FirmwareUpdater } from "@/domain/firmware/firmware-updater";
import { UpdateRecorder } from "@/domain/firmware/update-recorder";
import { SqlFirmwareUpdateRepository } from "@/storage/firmware/sql-firmware-update-repository";

export function createFirmwareUpdater(
  { dependencies, repositoryContext, savedModules }: AppCore,
  { hardwareId, link, availability }: ModuleCore,
  releases: FirmwareReleases,
): FirmwareUpdater {
  return new FirmwareUpdater({
    link,
    availability,
    releases,
    battery: dependencies.battery,
    recorder: new UpdateRecorder(
      hardwareId,
      new SqlFirmwareUpdateRepository(repositoryContext),
      dependencies.createId,
    ),
    getInstalledVersion: () =>
      savedModules.findModule(hardwareId)?.firmwareVersion ?? "",
  });
}
