export const NEUTRAL_PH = 7;
/** Used when the module reports no temperature. */
const DEFAULT_TEMP_C = 25;

const NERNST_MV_PER_KELVIN = 0.198416;
const ZERO_CELSIUS_IN_KELVIN = 273.15;

/** The mV per pH of an ideal electrode. It is negative: the voltage falls as pH rises. */
export function getIdealSlope(tempC: number | null): number {
  return (
    -NERNST_MV_PER_KELVIN * ((tempC ?? DEFAULT_TEMP_C) + ZERO_CELSIUS_IN_KELVIN)
  );
}

export function getIdealMv(ph: number, tempC: number | null): number {
  return (ph - NEUTRAL_PH) * getIdealSlope(tempC);
}
