import { deriveCommandId } from "@/domain/protocol/command";
import type { PumpReport } from "@/domain/protocol/module-info";
import { type DoseEvent, MAX_DOSE_SEC, MIN_DOSE_SEC } from "./dose-event";

export type DoseRequest = Pick<DoseEvent, "pump" | "requestedSec"> &
  Partial<Pick<DoseEvent, "kind" | "flowRateMlPerSec" | "valueBefore">>;

function createUnconfirmedDose(
  id: string,
  moduleId: string,
  request: DoseRequest,
): DoseEvent {
  return {
    id,
    moduleId,
    commandId: deriveCommandId(id),
    kind: request.kind ?? "reservoir",
    pump: request.pump,
    requestedSec: request.requestedSec,
    actualSec: 0,
    startedAt: Date.now(),
    result: "failed",
    failure: "startNotConfirmed",
    flowRateMlPerSec: request.flowRateMlPerSec ?? null,
    valueBefore: request.valueBefore ?? null,
    valueAfter: null,
  };
}

export function createRequestedDose(
  id: string,
  moduleId: string,
  request: DoseRequest,
): DoseEvent {
  const { requestedSec } = request;
  const isValid =
    Number.isInteger(requestedSec) &&
    requestedSec >= MIN_DOSE_SEC &&
    requestedSec <= MAX_DOSE_SEC;
  if (!isValid) {
    throw new RangeError(
      `requestedSec must be an integer in ${MIN_DOSE_SEC}..${MAX_DOSE_SEC}, got ${requestedSec}`,
    );
  }
  return createUnconfirmedDose(id, moduleId, request);
}

/** The entry for a running pump that this app did not start. Its true length is at least `remainingSec`. */
export function createExternalDose(
  id: string,
  moduleId: string,
  report: PumpReport,
): DoseEvent {
  const dose = createUnconfirmedDose(id, moduleId, {
    kind: "external",
    pump: report.name,
    requestedSec: Math.max(MIN_DOSE_SEC, Math.ceil(report.remainingSec)),
  });
  return { ...dose, commandId: report.id, failure: "endNotConfirmed" };
}
