/** A temporary file that is written in parts, so that an export needs bounded memory. */
export interface ExportFile {
  appendText(text: string): Promise<void>;
  /** Closes the file and opens the system's share sheet. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
}

export interface ExportFiles {
  /** Replaces an existing file named `fileName`. */
  createFile(fileName: string): Promise<ExportFile>;
}
