import type { Solution } from "@/domain/calibration/calibration-plan";
import type {
  CalibrationSession,
  SessionState,
} from "@/domain/calibration/calibration-session";

export type StepProps = { session: CalibrationSession; state: SessionState };

export type PointStepProps = StepProps & { solution: Solution };
