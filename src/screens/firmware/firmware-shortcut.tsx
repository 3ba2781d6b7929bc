export function FirmwareShortcut(): null {
  return null;
}
