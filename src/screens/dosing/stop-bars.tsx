export function StopBars(): null {
  return null;
}
