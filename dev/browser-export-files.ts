import type { ExportFiles } from "@/domain/ports/export-files";

function downloadFile(fileName: string, parts: string[]): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: "text/csv" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser has no share sheet, so sharing downloads the file. */
export const browserExportFiles: ExportFiles = {
  async createFile(fileName) {
    const parts: string[] = [];
    return {
      appendText: async (text) => {
        parts.push(text);
      },
      share: async () => downloadFile(fileName, parts),
      discard: async () => {
        parts.length = 0;
      },
    };
  },
};
