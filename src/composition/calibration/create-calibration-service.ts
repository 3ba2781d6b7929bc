import type { AppCore, ModuleCore } from "@/composition/core";
import { CalibrationService } from "@/domain/calibration/calibration-service";
import { SqlCalibrationRepository } from "@/storage/calibration/sql-calibration-repository";

export function createCalibrationService(
  { dependencies, repositoryContext }: AppCore,
  { hardwareId, link, availability, liveReadings }: ModuleCore,
): CalibrationService {
  return new CalibrationService({
    moduleId: hardwareId,
    link,
    availability,
    liveReadings,
    repository: new SqlCalibrationRepository(repositoryContext),
    createId: dependencies.createId,
  });
}
