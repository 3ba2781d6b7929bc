import type { ModuleLink } from "@/domain/link/module-link";
import type { ImageResult } from "./firmware-image";
import { type FirmwareRelease, isUpToDate } from "./firmware-release";
import type { FirmwareReleases } from "./firmware-releases";
import type { UpdateFailure, UpdateOutcome } from "./firmware-update";
import { readVersionAfterReboot } from "./module-reboot";
import type { OtaSender } from "./ota-sender";
import type { ProgressListener, UpdateStage } from "./update-progress";

type UpdateRun = {
  link: ModuleLink;
  releases: FirmwareReleases;
  sender: OtaSender;
  /** The cached release of `releases`. */
  release: FirmwareRelease;
  signal: AbortSignal;
  onProgress: ProgressListener;
  /** Called just before `ota_end`, after which the module may run either version. */
  onCommit: () => void;
};

/** Runs every stage, from the download to the version check. Nothing reaches the module before the image is verified. */
export async function runUpdate(run: UpdateRun): Promise<UpdateOutcome> {
  const result = await prepareImage(run);
  if (result.status === "failed") {
    const stage = result.failure === "downloadFailed" ? "download" : "verify";
    return createFailure(result.failure, stage);
  }
  const outcome = await installImage(result.image, run);
  if (outcome.status === "failed" && outcome.failure !== "moduleBusy") {
    await run.sender.abortImage();
  }
  return outcome;
}

export function getVersionOutcome(
  reportedVersion: string,
  toVersion: string,
): UpdateOutcome {
  return isUpToDate(reportedVersion, toVersion)
    ? { status: "installed" }
    : createFailure("notApplied", "confirm");
}

function prepareImage({
  releases,
  onProgress,
}: UpdateRun): Promise<ImageResult> {
  const reportProgress = (): void => {
    const { imageProgress } = releases.store.getState();
    if (imageProgress) onProgress(imageProgress);
  };
  reportProgress();
  const removeListener = releases.store.subscribe(reportProgress);
  return releases.prepareImage().finally(removeListener);
}

async function installImage(
  image: Uint8Array,
  run: UpdateRun,
): Promise<UpdateOutcome> {
  const { link, sender, release, signal, onProgress } = run;
  onProgress({ stage: "transfer", fraction: 0, remainingMs: null });
  // The link may have dropped during the download.
  if (!signal.aborted) await link.connectModule();
  const failure = await sender.sendImage(image, release.sha256, onProgress);
  if (failure) return createFailure(failure, "transfer");

  link.setRebootExpected(true);
  return activateImage(run).finally(() => link.setRebootExpected(false));
}

async function activateImage(run: UpdateRun): Promise<UpdateOutcome> {
  const { link, sender, release, signal, onProgress } = run;
  const onStage = (stage: UpdateStage): void =>
    onProgress({ stage, fraction: 1, remainingMs: null });
  const previousConnection = link.connection;
  onStage("reboot");
  run.onCommit();
  const failure = await sender.commitImage();
  if (failure) return createFailure(failure, "transfer");

  const reportedVersion = await readVersionAfterReboot({
    link,
    previousConnection,
    signal,
    onStage,
  });
  return reportedVersion === null
    ? createFailure("unconfirmed", link.isConnected ? "confirm" : "reconnect")
    : getVersionOutcome(reportedVersion, release.version);
}

function createFailure(
  failure: UpdateFailure,
  stage: UpdateStage,
): UpdateOutcome {
  return { status: "failed", failure, stage };
}
