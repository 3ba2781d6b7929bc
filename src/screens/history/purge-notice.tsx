export function PurgeNotice(): null {
  return null;
}
