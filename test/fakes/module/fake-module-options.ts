import { DEFAULT_HISTORY_LIMIT } from "../bounded-history";

export const DEFAULT_MODULE_OPTIONS = {
  hardwareId: "HC-00A41F",
  name: "HydroCtl" as string | null,
  firmwareVersion: "1.3.0",
  relayCount: 4,
  seed: 1,
  rssiDbm: -58,
  mtu: 247,
  ph: 6.12,
  ecMsCm: 1.84,
  tempC: 21.4,
  /** At 1, noise stays below the last displayed digit. */
  noiseScale: 1,
  /** The number of received commands, and of pump runs, that the module keeps. */
  historyLimit: DEFAULT_HISTORY_LIMIT,
};

export type FakeModuleOptions = Partial<typeof DEFAULT_MODULE_OPTIONS> & {
  /** Defaults to a value derived from `hardwareId`. */
  bleDeviceId?: string;
};
