export function ModuleTargetsScreen(): null {
  return null;
}
