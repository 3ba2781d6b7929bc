import type { ProbeLocation, ProbeName } from "./fake-probes";

type MoveProbe = (probe: ProbeName, location: ProbeLocation) => void;

const SOLUTIONS = { ph: [7, 4, 10], ec: [1.413, 12.88] };
const RINSE_DURATION_MS = 2500;

/** Moves a probe as the wizard instructs, so that a calibration can finish with no other input. */
export class FakeGrower {
  /** False leaves every move to the test or the panel. */
  isEnabled = true;

  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly moveProbe: MoveProbe;

  constructor(moveProbe: MoveProbe) {
    this.moveProbe = moveProbe;
  }

  /** Lifts the probe at once, so that it cannot be captured in the previous solution. */
  moveToSolution(probe: ProbeName, pointIndex: number): void {
    const solution = SOLUTIONS[probe][pointIndex];
    if (!this.isEnabled || solution === undefined) return;
    this.moveProbe(probe, "air");
    this.timer = setTimeout(
      () => this.moveProbe(probe, solution),
      RINSE_DURATION_MS,
    );
  }

  returnToReservoir(probe: ProbeName): void {
    if (this.isEnabled) this.moveProbe(probe, "reservoir");
  }

  cancelPendingMove(): void {
    clearTimeout(this.timer);
  }
}
