export function DosingShortcut(): null {
  return null;
}
