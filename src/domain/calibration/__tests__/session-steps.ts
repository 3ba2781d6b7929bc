import {
  listStoredCalibrations,
  SETTLING_DURATION_MS,
} from "@test/support/calibration-data";
import {
  type ConnectedModule,
  getModuleServices,
  startConnectedModule,
  startServices,
} from "@test/support/start-services";
import { type CalibrationPlan, listSolutions } from "../calibration-plan";
import type { CalibrationSession } from "../calibration-session";

export const ACK_DURATION_MS = 100;
export const RECONNECT_DURATION_MS = 3000;
export const TIMEOUT_DURATION_MS = 3100;
export const TWO_POINT_PLAN: CalibrationPlan = {
  probe: "ph",
  solutions: listSolutions("ph").slice(0, 2),
  isNewProbe: false,
};

export const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

export async function waitForOutcome<Outcome>(
  promise: Promise<Outcome>,
  durationMs = ACK_DURATION_MS,
) {
  await advanceTime(durationMs);
  return promise;
}

export async function startSession() {
  const context = await startConnectedModule();
  const { calibration } = context.services;
  await waitForOutcome(calibration.startCalibration(TWO_POINT_PLAN));
  const session = calibration.store.getState().session as CalibrationSession;
  return { ...context, calibration, session };
}

export async function captureNextPoint(session: CalibrationSession) {
  session.startMeasuring();
  await advanceTime(SETTLING_DURATION_MS);
  return waitForOutcome(session.capturePoint());
}

export async function startReview() {
  const context = await startSession();
  await captureNextPoint(context.session);
  await captureNextPoint(context.session);
  return context;
}

export async function restartServices({
  app,
  dependencies,
  module,
}: ConnectedModule) {
  app.dispose();
  return getModuleServices(await startServices(dependencies), module);
}

export async function getStoredStatuses({ dependencies }: ConnectedModule) {
  return (await listStoredCalibrations(dependencies)).map(
    ({ status }) => status,
  );
}
