export function CropPickerScreen(): null {
  return null;
}
