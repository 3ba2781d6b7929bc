import noop from "lodash/noop";
import { applyTimeout, MS_PER_MINUTE } from "@/domain/common/time";
import type { FirmwareDependencies } from "@/domain/ports/firmware";
import type { FirmwareRelease } from "./firmware-release";
import { type ProgressListener, startProgressMeter } from "./update-progress";

const DOWNLOAD_STALL_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const FILE_OPERATION_TIMEOUT_MS = 10_000;

export type ImageFailure = "downloadFailed" | "verificationFailed";

export type ImageResult =
  | { status: "verified"; image: Uint8Array }
  | { status: "failed"; failure: ImageFailure };

type ImageRequest = {
  dependencies: FirmwareDependencies;
  release: FirmwareRelease;
  isDownloaded: boolean;
  /** Aborting it ends a download. */
  abortController: AbortController;
  onProgress: ProgressListener;
};

/** Uses the kept file, or downloads one. After a failure the phone holds no file. */
export async function loadVerifiedImage(
  request: ImageRequest,
): Promise<ImageResult> {
  const result = await fetchAndVerifyImage(request);
  if (result.status === "failed") await deleteImage(request.dependencies);
  return result;
}

/** Never rejects: the next download replaces a file that could not be deleted. */
export async function deleteImage({
  firmwareFiles,
}: FirmwareDependencies): Promise<void> {
  await applyTimeout(
    firmwareFiles.deleteFile(),
    FILE_OPERATION_TIMEOUT_MS,
  ).catch(noop);
}

async function fetchAndVerifyImage(
  request: ImageRequest,
): Promise<ImageResult> {
  let image = request.isDownloaded ? await readImage(request) : null;
  if (!image) {
    const failure = await downloadImage(request);
    if (failure) return { status: "failed", failure };
    image = await readImage(request);
  }
  return image && (await isImageValid(image, request))
    ? { status: "verified", image }
    : { status: "failed", failure: "verificationFailed" };
}

function readImage({
  dependencies,
  onProgress,
}: ImageRequest): Promise<Uint8Array | null> {
  onProgress({ stage: "verify", fraction: 1, remainingMs: null });
  return applyTimeout(
    dependencies.firmwareFiles.readFile(),
    FILE_OPERATION_TIMEOUT_MS,
  ).catch(() => null);
}

async function isImageValid(
  image: Uint8Array,
  { dependencies, release }: ImageRequest,
): Promise<boolean> {
  if (image.length !== release.sizeBytes) return false;
  const sha256 = await applyTimeout(
    dependencies.computeSha256(image),
    FILE_OPERATION_TIMEOUT_MS,
  ).catch(() => null);
  return sha256 === release.sha256;
}

/** Resolves to null when the download completed. */
function downloadImage({
  dependencies,
  release,
  abortController,
  onProgress,
}: ImageRequest): Promise<ImageFailure | null> {
  const { signal } = abortController;
  const reportBytes = startProgressMeter(
    { stage: "download", startBytes: 0, totalBytes: release.sizeBytes },
    onProgress,
  );

  return new Promise((resolve) => {
    const endDownload = (failure: ImageFailure | null): void => {
      clearTimeout(stallTimer);
      clearTimeout(totalTimer);
      resolve(failure);
      if (failure) abortController.abort();
    };
    const failDownload = (): void => endDownload("downloadFailed");
    const totalTimer = setTimeout(failDownload, DOWNLOAD_TIMEOUT_MS);
    let stallTimer = setTimeout(failDownload, DOWNLOAD_STALL_TIMEOUT_MS);

    const handleProgress = (receivedBytes: number): void => {
      if (signal.aborted) return;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(failDownload, DOWNLOAD_STALL_TIMEOUT_MS);
      if (receivedBytes > release.sizeBytes) endDownload("verificationFailed");
      else reportBytes(receivedBytes);
    };
    dependencies.firmwareFiles
      .downloadFile(release.url, { signal, onProgress: handleProgress })
      .then(() => endDownload(null), failDownload);
  });
}
