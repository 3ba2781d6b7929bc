export function DoseLogScreen(): null {
  return null;
}
