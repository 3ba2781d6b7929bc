export type SignalLevel = 0 | 1 | 2 | 3 | 4;

/** 0 means unknown. */
export function getSignalLevel(rssiDbm: number | null): SignalLevel {
  if (rssiDbm === null) return 0;
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -70) return 3;
  return rssiDbm >= -80 ? 2 : 1;
}

/** The last four characters of a MAC address or UUID. */
export function getShortId(bleDeviceId: string): string {
  return bleDeviceId.replace(/[:-]/g, "").slice(-4).toUpperCase();
}
