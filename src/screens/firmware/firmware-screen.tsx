export function FirmwareScreen(): null {
  return null;
}
