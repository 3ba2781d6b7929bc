import { File, Paths } from "expo-file-system";
import type { FirmwareFiles } from "@/domain/ports/firmware";

/** Not in the cache directory, which the system can purge before an offline install. */
function getImageFile(): File {
  return new File(Paths.document, "firmware.bin");
}

export const nativeFirmwareFiles: FirmwareFiles = {
  async downloadFile(url, { signal, onProgress }): Promise<void> {
    await File.downloadFileAsync(url, getImageFile(), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  async readFile(): Promise<Uint8Array | null> {
    const file = getImageFile();
    return file.exists ? file.bytes() : null;
  },

  async deleteFile(): Promise<void> {
    const file = getImageFile();
    if (file.exists) file.delete();
  },
};
