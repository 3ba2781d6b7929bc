export function DosingSettingsGroup(): null {
  return null;
}
