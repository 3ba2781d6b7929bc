export function ReadingDetailScreen(): null {
  return null;
}
