/**
 * The rejection handler for a write that no caller waits for. The database wrapper has
 * already reported the failure to the grower.
 */
export function ignoreReportedFailure(): void {}
