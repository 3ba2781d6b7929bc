export function CalibrationWizardScreen(): null {
  return null;
}
