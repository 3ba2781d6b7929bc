export function ProbeReturnNotices(): null {
  return null;
}
