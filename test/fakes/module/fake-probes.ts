import { type RandomSource, sampleNoise } from "../seeded-random";
import { FakeGrower } from "./fake-grower";
import type { FakeReservoir } from "./fake-reservoir";
import {
  type CommandReply,
  createRefusal,
  type ReceivedCommand,
  roundToDigits,
} from "./firmware-messages";

export type ProbeName = "ph" | "ec";
/** A number is a solution of that pH or mS/cm. */
export type ProbeLocation = "reservoir" | "air" | number;
export type EcProbeCondition = "healthy" | "dirty" | "worn";
export type PhProbeCondition = EcProbeCondition | "amplified";
export type ProbeSample = { value: number; mv: number; isStable: boolean };

/** mV = offset + slope × signal, where signal is (7 − pH) or mS/cm. */
type LinearResponse = { slope: number; offset: number };
type CalibrationPoint = { signal: number; mv: number };

type ProbeState = {
  location: ProbeLocation;
  electrode: LinearResponse;
  calibration: LinearResponse;
  /** The sensed value minus the true value at `movedAtMs`; it decays exponentially. */
  initialError: number;
  movedAtMs: number;
};

const PH_ELECTRODES: Record<PhProbeCondition, LinearResponse> = {
  healthy: { slope: 57.6, offset: 3 },
  dirty: { slope: 51.5, offset: 38 },
  worn: { slope: 46, offset: 66 },
  amplified: { slope: 175, offset: 1500 },
};
const EC_ELECTRODES: Record<EcProbeCondition, LinearResponse> = {
  healthy: { slope: 218.5, offset: 0 },
  dirty: { slope: 175, offset: 0 },
  worn: { slope: 130, offset: 0 },
};
const VALUES_IN_AIR = { ph: 7.8, ec: 0 };
const RESERVOIR_QUANTITIES = { ph: "ph", ec: "ecMsCm" } as const;
const SETTLING_TIME_CONSTANT_MS = 1700;
const STABLE_TOLERANCE = 0.01;
const NOISE_AMPLITUDE = 0.003;

function createProbeState(electrode: LinearResponse): ProbeState {
  return {
    location: "reservoir",
    electrode,
    calibration: electrode,
    initialError: 0,
    movedAtMs: 0,
  };
}

/** Converts a value to its signal. The conversion is its own inverse. */
function convertSignal(probe: ProbeName, value: number): number {
  return probe === "ph" ? 7 - value : value;
}

function fitLeastSquares(points: CalibrationPoint[]): LinearResponse {
  const getMean = (getTerm: (point: CalibrationPoint) => number): number =>
    points.reduce((sum, point) => sum + getTerm(point), 0) / points.length;
  const meanSignal = getMean(({ signal }) => signal);
  const meanMv = getMean(({ mv }) => mv);
  const slope =
    getMean(({ signal, mv }) => (signal - meanSignal) * (mv - meanMv)) /
    getMean(({ signal }) => (signal - meanSignal) ** 2);
  return { slope, offset: meanMv - slope * meanSignal };
}

/** The pH and EC probes, and the `cal_*` commands. */
export class FakeProbes {
  readonly grower = new FakeGrower((probe, location) =>
    this.moveProbe(probe, location),
  );

  private readonly states: Record<ProbeName, ProbeState> = {
    ph: createProbeState(PH_ELECTRODES.healthy),
    ec: createProbeState(EC_ELECTRODES.healthy),
  };
  private phCondition: PhProbeCondition = "healthy";
  private ecCondition: EcProbeCondition = "healthy";
  private session: { probe: ProbeName; points: CalibrationPoint[] } | null =
    null;
  private readonly reservoir: FakeReservoir;
  private readonly random: RandomSource;
  private readonly noiseScale: number;

  constructor(
    reservoir: FakeReservoir,
    random: RandomSource,
    noiseScale: number,
  ) {
    this.reservoir = reservoir;
    this.random = random;
    this.noiseScale = noiseScale;
  }

  get isCalibrating(): boolean {
    return this.session !== null;
  }

  getLocation(probe: ProbeName): ProbeLocation {
    return this.states[probe].location;
  }

  /** The probe then settles in about 10 s. In air it never reports stable. */
  moveProbe(probe: ProbeName, location: ProbeLocation): void {
    this.grower.cancelPendingMove();
    const sensedValue = this.getTrueValue(probe) + this.getSettlingError(probe);
    const state = this.states[probe];
    state.location = location;
    state.initialError = sensedValue - this.getTrueValue(probe);
    state.movedAtMs = performance.now();
  }

  getPhCondition(): PhProbeCondition {
    return this.phCondition;
  }

  /** Keeps the stored calibration, so the probe reads wrong until it is calibrated. */
  setPhCondition(condition: PhProbeCondition): void {
    this.phCondition = condition;
    this.states.ph.electrode = PH_ELECTRODES[condition];
  }

  getEcCondition(): EcProbeCondition {
    return this.ecCondition;
  }

  setEcCondition(condition: EcProbeCondition): void {
    this.ecCondition = condition;
    this.states.ec.electrode = EC_ELECTRODES[condition];
  }

  /** Makes pH read about 0.3 high, or EC about 11% high, until the next calibration. */
  miscalibrateProbe(probe: ProbeName): void {
    const state = this.states[probe];
    const { slope, offset } = state.electrode;
    state.calibration =
      probe === "ph"
        ? { slope, offset: offset + 0.3 * slope }
        : { slope: slope * 0.9, offset };
  }

  sampleProbe(probe: ProbeName): ProbeSample {
    const { location, electrode, calibration } = this.states[probe];
    const settlingError = this.getSettlingError(probe);
    const noise = sampleNoise(this.random, NOISE_AMPLITUDE * this.noiseScale);
    const sensedValue = Math.max(
      0,
      this.getTrueValue(probe) + settlingError + noise,
    );
    const mv =
      electrode.offset + electrode.slope * convertSignal(probe, sensedValue);
    const unmixedChange =
      location === "reservoir"
        ? this.reservoir.getUnmixedChange(RESERVOIR_QUANTITIES[probe])
        : 0;
    return {
      value: convertSignal(
        probe,
        (mv - calibration.offset) / calibration.slope,
      ),
      mv: roundToDigits(mv, 1),
      isStable:
        location !== "air" &&
        Math.abs(settlingError) + Math.abs(unmixedChange) < STABLE_TOLERANCE,
    };
  }

  executeCommand(command: ReceivedCommand): CommandReply {
    switch (command.cmd) {
      case "cal_start":
        return this.startCalibration(command);
      case "cal_point":
        return this.capturePoint(command);
      case "cal_commit":
        return this.commitCalibration();
      case "cal_cancel":
        this.cancelCalibration();
        return { ok: true };
      default:
        return createRefusal("unknown_cmd");
    }
  }

  cancelCalibration(): void {
    if (this.session) this.grower.returnToReservoir(this.session.probe);
    this.session = null;
  }

  private startCalibration({ probe, mode }: ReceivedCommand): CommandReply {
    if (probe !== "ph" && probe !== "ec") return createRefusal("bad_probe");
    if (mode !== "single" && mode !== "multi") return createRefusal("bad_mode");
    this.session = { probe, points: [] };
    this.grower.moveToSolution(probe, 0);
    return { ok: true };
  }

  private capturePoint({ reference }: ReceivedCommand): CommandReply {
    if (!this.session) return createRefusal("not_calibrating");
    if (typeof reference !== "number") return createRefusal("bad_reference");
    const { probe, points } = this.session;
    const { mv } = this.sampleProbe(probe);
    const signal = convertSignal(probe, reference);
    // Capturing a reference again replaces its earlier point.
    this.session.points = [
      ...points.filter((point) => point.signal !== signal),
      { signal, mv },
    ];
    this.grower.moveToSolution(probe, this.session.points.length);
    return { ok: true, mv };
  }

  private commitCalibration(): CommandReply {
    if (!this.session) return createRefusal("not_calibrating");
    const calibration = this.fitCalibration(
      this.session.probe,
      this.session.points,
    );
    if (!calibration || !(calibration.slope > 1)) {
      return createRefusal("bad_points");
    }
    this.states[this.session.probe].calibration = calibration;
    this.grower.returnToReservoir(this.session.probe);
    this.session = null;
    return {
      ok: true,
      slope: roundToDigits(calibration.slope, 2),
      offset: roundToDigits(calibration.offset, 1),
    };
  }

  /** A single point corrects the offset for pH, and the slope for EC. */
  private fitCalibration(
    probe: ProbeName,
    points: CalibrationPoint[],
  ): LinearResponse | null {
    const [firstPoint] = points;
    if (!firstPoint) return null;
    if (points.length > 1) return fitLeastSquares(points);
    const { slope, offset } = this.states[probe].calibration;
    return probe === "ph"
      ? { slope, offset: firstPoint.mv - slope * firstPoint.signal }
      : { slope: (firstPoint.mv - offset) / firstPoint.signal, offset };
  }

  private getTrueValue(probe: ProbeName): number {
    const { location } = this.states[probe];
    if (location === "air") return VALUES_IN_AIR[probe];
    if (location !== "reservoir") return location;
    return this.reservoir.getValues()[RESERVOIR_QUANTITIES[probe]];
  }

  private getSettlingError(probe: ProbeName): number {
    const { initialError, movedAtMs } = this.states[probe];
    const elapsedMs = Math.max(0, performance.now() - movedAtMs);
    return initialError * Math.exp(-elapsedMs / SETTLING_TIME_CONSTANT_MS);
  }
}
