import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { useModuleServices } from "@/composition/services-context";
import type { CalibrationSession } from "@/domain/calibration/calibration-session";
import type { StackScreenProps } from "@/navigation/routes";
import { FailureStep } from "./wizard/failure-step";
import { MeasureStep } from "./wizard/measure-step";
import { PrepareStep } from "./wizard/prepare-step";
import { ReviewStep } from "./wizard/review-step";
import { SetupStep } from "./wizard/setup-step";
import { SuccessStep } from "./wizard/success-step";

export function CalibrationWizardScreen({
  route,
}: StackScreenProps<"CalibrationWizard">): ReactElement {
  const { calibration } = useModuleServices();
  const session = useStore(calibration.store, (state) => state.session);

  // Every way to leave unmounts the screen: the close button, Android's back and iOS's gesture.
  useEffect(() => () => calibration.closeSession(), [calibration]);

  return session ? (
    <SessionStep session={session} />
  ) : (
    <SetupStep probe={route.params.probe} />
  );
}

function SessionStep({
  session,
}: {
  session: CalibrationSession;
}): ReactElement {
  const state = useStore(session.store);
  const { phase, solutions, record, isCommitRejected } = state;
  const solution = solutions[record.points.length];
  const stepProps = { session, state };

  if (record.status === "ok") return <SuccessStep {...stepProps} />;
  if (phase === "ended" || isCommitRejected) {
    return <FailureStep {...stepProps} />;
  }
  if (!solution) return <ReviewStep {...stepProps} />;
  return phase === "preparing" ? (
    <PrepareStep {...stepProps} solution={solution} />
  ) : (
    <MeasureStep {...stepProps} solution={solution} />
  );
}
