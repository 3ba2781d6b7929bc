export type ReservoirValues = { ph: number; ecMsCm: number; tempC: number };
export type PumpName = "phUp" | "phDown" | "nutrient";

const MIXING_TIME_CONSTANT_MS = 50_000;
const MS_PER_HOUR = 3_600_000;
const PH_DRIFT_PER_HOUR = 0.01;
const EC_DRIFT_PER_HOUR = -0.002;

/** The solution's true state. It advances when read, so it needs no timer. */
export class FakeReservoir {
  /** The change in pH, or in mS/cm for `nutrient`, per second of pumping. 0 is an empty bottle. */
  readonly responsePerSec: Record<PumpName, number> = {
    phUp: 0.06,
    phDown: -0.07,
    nutrient: 0.02,
  };

  private readonly values: ReservoirValues;
  private readonly unmixed = { ph: 0, ecMsCm: 0 };
  private updatedAtMs: number | null = null;

  constructor(values: ReservoirValues) {
    this.values = { ...values };
  }

  getValues(): ReservoirValues {
    this.advanceState();
    return { ...this.values };
  }

  /** Takes effect in the next frame, with no settling. */
  setValues(values: Partial<ReservoirValues>): void {
    this.advanceState();
    Object.assign(this.values, values);
    if (values.ph !== undefined) this.unmixed.ph = 0;
    if (values.ecMsCm !== undefined) this.unmixed.ecMsCm = 0;
  }

  /** The part of earlier doses that has yet to reach the probes. */
  getUnmixedChange(quantity: "ph" | "ecMsCm"): number {
    this.advanceState();
    return this.unmixed[quantity];
  }

  addDose(pump: PumpName, durationSec: number): void {
    this.advanceState();
    const quantity = pump === "nutrient" ? "ecMsCm" : "ph";
    this.unmixed[quantity] += this.responsePerSec[pump] * durationSec;
  }

  private advanceState(): void {
    const nowMs = performance.now();
    const elapsedMs = Math.max(0, nowMs - (this.updatedAtMs ?? nowMs));
    this.updatedAtMs = nowMs;

    const mixedFraction = 1 - Math.exp(-elapsedMs / MIXING_TIME_CONSTANT_MS);
    for (const quantity of ["ph", "ecMsCm"] as const) {
      const change = this.unmixed[quantity] * mixedFraction;
      this.unmixed[quantity] -= change;
      this.values[quantity] += change;
    }

    const elapsedHours = elapsedMs / MS_PER_HOUR;
    const { ph, ecMsCm } = this.values;
    this.values.ph = Math.min(
      14,
      Math.max(0, ph + PH_DRIFT_PER_HOUR * elapsedHours),
    );
    this.values.ecMsCm = Math.max(0, ecMsCm + EC_DRIFT_PER_HOUR * elapsedHours);
  }
}
