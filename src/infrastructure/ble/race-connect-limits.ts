import type { TimerHandle } from "@/domain/common/time";
import {
  BleCentralError,
  type BleConnectOptions,
} from "@/domain/ports/ble-central";

/**
 * Calls `connect` once `earlierAttempts` resolves, and settles like it, unless `timeoutMs`
 * elapses from then or `signal` aborts first. In those cases
 * it calls `onInterrupt` synchronously and rejects.
 */
export function raceConnectLimits(
  earlierAttempts: Promise<void>,
  connect: () => Promise<void>,
  { timeoutMs, signal }: Pick<BleConnectOptions, "timeoutMs" | "signal">,
  onInterrupt: () => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let timer: TimerHandle | undefined;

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

    function startConnect(): void {
      if (signal.aborted) return;
      timer = setTimeout(handleTimeout, timeoutMs);
      connect().finally(removeLimits).then(resolve, reject);
    }

    signal.addEventListener("abort", handleAbort);
    if (signal.aborted) handleAbort();
    else void earlierAttempts.then(startConnect);
  });
}
