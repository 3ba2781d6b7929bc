import {
  BleCentralError,
  type BleConnectOptions,
} from "@/domain/ports/ble-central";

/**
 * Settles like `connect()`, unless `timeoutMs` elapses or `signal` aborts first.
 * In those cases it calls `onInterrupt` synchronously and rejects.
 */
export function raceConnectLimits(
  connect: () => Promise<void>,
  { timeoutMs, signal }: Pick<BleConnectOptions, "timeoutMs" | "signal">,
  onInterrupt: () => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function removeLimits(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", handleAbort);
    }

    function interruptConnect(error: BleCentralError): void {
      removeLimits();
      onInterrupt();
      reject(error);
    }

    function handleAbort(): void {
      interruptConnect(new BleCentralError("cancelled", "Connect was aborted"));
    }

    function handleTimeout(): void {
      const message = `Connect exceeded timeoutMs ${timeoutMs}`;
      interruptConnect(new BleCentralError("timeout", message));
    }

    const timer = setTimeout(handleTimeout, timeoutMs);
    signal.addEventListener("abort", handleAbort);
    if (signal.aborted) handleAbort();
    else connect().finally(removeLimits).then(resolve, reject);
  });
}
