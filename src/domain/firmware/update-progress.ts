export const UPDATE_STAGES = [
  "download",
  "verify",
  "transfer",
  "reboot",
  "reconnect",
  "confirm",
] as const;

export type UpdateStage = (typeof UPDATE_STAGES)[number];

export type UpdateProgress = {
  stage: UpdateStage;
  /** 0..1 of the image: received up to `verify`, and confirmed by the module from `transfer` on. */
  fraction: number;
  /** Null when there is no estimate. */
  remainingMs: number | null;
};

export type ProgressListener = (progress: UpdateProgress) => void;

/** Keeps renders under 10 a second, with room for the stage changes. */
const MIN_REPORT_INTERVAL_MS = 200;

/**
 * Reports `startBytes` at once, and returns a function that takes each later byte count.
 * The estimate uses the mean rate since this call.
 */
export function startProgressMeter(
  {
    stage,
    startBytes,
    totalBytes,
  }: { stage: UpdateStage; startBytes: number; totalBytes: number },
  onProgress: ProgressListener,
): (completedBytes: number) => void {
  const startedAtMs = performance.now();
  let reportedAtMs = startedAtMs;
  onProgress({ stage, fraction: startBytes / totalBytes, remainingMs: null });

  return (completedBytes) => {
    const nowMs = performance.now();
    const isReportDue = nowMs - reportedAtMs >= MIN_REPORT_INTERVAL_MS;
    if (!isReportDue || completedBytes <= startBytes) return;
    reportedAtMs = nowMs;
    const bytesPerMs = (completedBytes - startBytes) / (nowMs - startedAtMs);
    onProgress({
      stage,
      fraction: completedBytes / totalBytes,
      remainingMs: (totalBytes - completedBytes) / bytesPerMs,
    });
  };
}
