import type { AppCore } from "./core";
import { createExportService } from "./export/create-export-service";
import { createFirmwareReleases } from "./firmware/create-firmware-releases";
import { createJournalService } from "./journal/create-journal-service";
import { createReadingHistory } from "./readings/create-reading-history";

export type AppFeatures = {
  readingHistory: ReturnType<typeof createReadingHistory>;
  journal: ReturnType<typeof createJournalService>;
  exporter: ReturnType<typeof createExportService>;
  firmwareReleases: ReturnType<typeof createFirmwareReleases>;
};

export function createAppFeatures(app: AppCore): AppFeatures {
  return {
    readingHistory: createReadingHistory(app),
    journal: createJournalService(app),
    exporter: createExportService(app),
    firmwareReleases: createFirmwareReleases(app),
  };
}
