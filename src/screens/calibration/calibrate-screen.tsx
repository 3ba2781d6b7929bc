export function CalibrateScreen(): null {
  return null;
}
