export function CalibrateShortcut(): null {
  return null;
}
