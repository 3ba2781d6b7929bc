export function JournalEntryScreen(): null {
  return null;
}
