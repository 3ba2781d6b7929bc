import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { MS_PER_HOUR } from "@/domain/common/time";
import type { ExportFile, ExportFiles } from "@/domain/ports/export-files";

/** On Android the receiving app can still read a file after the share sheet has closed. */
const RETENTION_MS = MS_PER_HOUR;
/** Characters that a path, a URI or the recipient's file system would interpret. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#[\]{}^`]/g;
const CSV_TYPE = {
  mimeType: "text/csv",
  UTI: "public.comma-separated-values-text",
};

function deleteExpiredFiles(directory: Directory): void {
  for (const entry of directory.list()) {
    const ageMs = Date.now() - (entry.info().modificationTime ?? 0);
    if (ageMs > RETENTION_MS) entry.delete();
  }
}

export const nativeExportFiles: ExportFiles = {
  async createFile(fileName: string): Promise<ExportFile> {
    const directory = new Directory(Paths.cache, "exports");
    directory.create({ idempotent: true });
    deleteExpiredFiles(directory);
    const file = new File(
      directory,
      fileName.replace(RESERVED_CHARACTERS, "-"),
    );
    file.create({ overwrite: true });

    // Each write opens and closes the file, so no handle stays open.
    return {
      appendText: async (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, CSV_TYPE),
      discard: async () => {
        if (file.exists) file.delete();
      },
    };
  },
};
