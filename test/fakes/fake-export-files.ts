import type { ExportFile, ExportFiles } from "@/domain/ports/export-files";

class FakeExportFile implements ExportFile {
  readonly fileName: string;
  /** One entry per `appendText` call. */
  readonly parts: string[] = [];
  status: "open" | "shared" | "discarded" = "open";
  private readonly owner: FakeExportFiles;

  constructor(fileName: string, owner: FakeExportFiles) {
    this.fileName = fileName;
    this.owner = owner;
  }

  get text(): string {
    return this.parts.join("");
  }

  async appendText(text: string): Promise<void> {
    if (this.status !== "open") {
      throw new Error(`Cannot append to ${this.status} file ${this.fileName}`);
    }
    if (this.owner.isDiskFull) {
      throw new Error(`No space left to write ${this.fileName}`);
    }
    this.parts.push(text);
  }

  async share(): Promise<void> {
    this.status = "shared";
  }

  async discard(): Promise<void> {
    this.status = "discarded";
  }
}

export class FakeExportFiles implements ExportFiles {
  /** Every file that was created, oldest first. */
  readonly files: FakeExportFile[] = [];
  isDiskFull = false;

  async createFile(fileName: string): Promise<ExportFile> {
    const file = new FakeExportFile(fileName, this);
    this.files.push(file);
    return file;
  }

  getSharedFiles(): FakeExportFile[] {
    return this.files.filter((file) => file.status === "shared");
  }
}
