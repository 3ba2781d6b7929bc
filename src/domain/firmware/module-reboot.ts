import { applyTimeout } from "@/domain/common/time";
import type { ModuleLink } from "@/domain/link/module-link";
import type { BleConnection } from "@/domain/ports/ble-central";
import type { UpdateStage } from "./update-progress";

/** Covers the reboot and the reconnection together. */
const REBOOT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 500;

type RebootOptions = {
  link: ModuleLink;
  /** The connection that carried the image. The reboot ends it. */
  previousConnection: BleConnection | null;
  signal: AbortSignal;
  onStage: (stage: UpdateStage) => void;
};

/** Resolves to the version that the module reports, or to null when it does not answer in time. */
export async function readVersionAfterReboot({
  link,
  previousConnection,
  signal,
  onStage,
}: RebootOptions): Promise<string | null> {
  const deadlineMs = performance.now() + REBOOT_TIMEOUT_MS;
  const getRemainingMs = (): number =>
    signal.aborted ? 0 : deadlineMs - performance.now();

  while (link.connection === previousConnection && getRemainingMs() > 0) {
    await waitForPollInterval();
  }
  onStage("reconnect");
  while (!link.isConnected && getRemainingMs() > 0) {
    const isConnected = await applyTimeout(
      link.connectModule(),
      getRemainingMs(),
    ).catch(() => false);
    if (!isConnected) await waitForPollInterval();
  }
  if (!link.isConnected) return null;
  onStage("confirm");
  return (await link.refreshInfo())?.firmwareVersion ?? null;
}

function waitForPollInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
