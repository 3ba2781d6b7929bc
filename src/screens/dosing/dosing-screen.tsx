export function DosingScreen(): null {
  return null;
}
