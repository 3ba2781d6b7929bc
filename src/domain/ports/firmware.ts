/** The ports that only firmware updates use. */
export type FirmwareDependencies = {
  /** Resolves to lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
};
