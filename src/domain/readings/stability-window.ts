import max from "lodash/max";
import min from "lodash/min";
import type { Sensor } from "./sensor";

const WINDOW_LENGTH = 10;
const MAX_STABLE_SPREADS: Record<Sensor, number> = {
  ph: 0.02,
  ec: 0.02,
  temp: 0.2,
};
/** Absorbs floating-point error, so that 6.13 − 6.11 counts as 0.02. */
const SPREAD_TOLERANCE = 1e-9;

/** The stability fallback for one sensor, for frames that omit the module's own flag. */
export class StabilityWindow {
  private values: number[] = [];

  constructor(private readonly sensor: Sensor) {}

  get isStable(): boolean {
    if (this.values.length < WINDOW_LENGTH) return false;
    const spread = (max(this.values) ?? 0) - (min(this.values) ?? 0);
    return spread <= MAX_STABLE_SPREADS[this.sensor] + SPREAD_TOLERANCE;
  }

  /** A null `value` restarts the window. */
  addValue(value: number | null): void {
    this.values =
      value === null ? [] : [...this.values, value].slice(-WINDOW_LENGTH);
  }

  clearValues(): void {
    this.values = [];
  }
}
