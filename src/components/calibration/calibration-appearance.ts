import type { IconGlyph, Tone } from "@/design-system";
import type { CalibrationStatus } from "@/domain/calibration/calibration-record";
import type { ProbeGrade } from "@/domain/calibration/probe-health";

type Appearance = { icon: IconGlyph; tone: Tone };

export const STATUS_APPEARANCES: Record<CalibrationStatus, Appearance> = {
  ok: { icon: "check", tone: "positive" },
  failed: { icon: "error-outline", tone: "error" },
  cancelled: { icon: "undo", tone: "neutral" },
  unconfirmed: { icon: "help-outline", tone: "warning" },
};

export const GRADE_APPEARANCES: Record<ProbeGrade, Appearance> = {
  good: { icon: "check", tone: "positive" },
  clean: { icon: "cleaning-services", tone: "warning" },
  replace: { icon: "error-outline", tone: "error" },
};
