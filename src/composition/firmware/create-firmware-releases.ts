import type { AppCore } from "@/composition/core";
import { FirmwareReleases } from "@/domain/firmware/firmware-releases";
import { SqlReleaseRepository } from "@/storage/firmware/sql-release-repository";

export function createFirmwareReleases(app: AppCore): FirmwareReleases {
  return new FirmwareReleases(
    app.dependencies,
    new SqlReleaseRepository(app.repositoryContext.database),
    app.savedModules,
  );
}
