export function ReadingLogGroup(): null {
  return null;
}
