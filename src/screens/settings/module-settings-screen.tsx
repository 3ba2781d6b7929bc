export function ModuleSettingsScreen(): null {
  return null;
}
