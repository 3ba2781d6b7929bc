import type { ModuleLink } from "@/domain/link/module-link";
import type { BleConnection } from "@/domain/ports/ble-central";
import type { UpdateStage } from "./update-progress";

/** Covers the reboot and the reconnection together. */
const REBOOT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 500;
/** The timeout counts polls, not clock time, so a suspended app does not use it up. */
const MAX_POLL_COUNT = REBOOT_TIMEOUT_MS / POLL_INTERVAL_MS;

type RebootOptions = {
  link: ModuleLink;
  /** The connection that carried the image. The reboot ends it. */
  previousConnection: BleConnection | null;
  signal: AbortSignal;
  onStage: (stage: UpdateStage) => void;
};

/** Resolves to the version that the module reports, or to null when it does not answer in time. */
export async function readVersionAfterReboot(
  options: RebootOptions,
): Promise<string | null> {
  const { link, previousConnection, onStage } = options;
  await waitForNewConnection(options);
  if (!link.isConnected) return null;
  onStage("confirm");
  // Every new connection has read `info` once already.
  const connectionInfo =
    link.connection === previousConnection ? null : link.latestInfo?.info;
  const info = (await link.refreshInfo()) ?? connectionInfo;
  return info?.firmwareVersion ?? null;
}

async function waitForNewConnection({
  link,
  previousConnection,
  signal,
  onStage,
}: RebootOptions): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (signal.aborted) return;
    if (!link.isConnected) {
      onStage("reconnect");
      void link.connectModule();
    } else if (link.connection !== previousConnection) {
      return;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
