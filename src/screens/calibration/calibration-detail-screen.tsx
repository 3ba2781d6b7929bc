export function CalibrationDetailScreen(): null {
  return null;
}
