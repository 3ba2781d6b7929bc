import { createStore } from "zustand/vanilla";
import { ignoreReportedFailure } from "@/domain/common/storage-failure";
import { applyTimeout } from "@/domain/common/time";
import type { SavedModules } from "@/domain/modules/saved-modules";
import type { FirmwareDependencies } from "@/domain/ports/firmware";
import {
  deleteImage,
  type ImageFailure,
  type ImageResult,
  loadVerifiedImage,
} from "./firmware-image";
import {
  type CachedRelease,
  type FirmwareRelease,
  isUpgrade,
  type ReleaseRepository,
} from "./firmware-release";
import type { UpdateProgress } from "./update-progress";

const CHECK_TIMEOUT_MS = 10_000;

type CheckStatus = "idle" | "checking" | "succeeded" | "failed";

type ReleasesState = {
  cached: CachedRelease | null;
  checkStatus: CheckStatus;
  /** Set while the image is downloaded or verified. */
  imageProgress: UpdateProgress | null;
  imageFailure: ImageFailure | null;
};

/**
 * The latest release and its file, shared by every module. A check can replace that file,
 * so no check runs while the image is being prepared.
 */
export class FirmwareReleases {
  readonly store = createStore<ReleasesState>(() => ({
    cached: null,
    checkStatus: "idle",
    imageProgress: null,
    imageFailure: null,
  }));
  private checkController: AbortController | null = null;
  private downloadController: AbortController | null = null;
  private pendingImage: Promise<ImageResult> | null = null;

  constructor(
    private readonly dependencies: FirmwareDependencies,
    private readonly repository: ReleaseRepository,
    private readonly savedModules: SavedModules,
  ) {}

  get cached(): CachedRelease | null {
    return this.store.getState().cached;
  }

  async loadState(): Promise<void> {
    const stored = await this.repository.findRelease();
    this.store.setState({ cached: this.cached ?? stored });
  }

  async checkForRelease(): Promise<void> {
    if (this.checkController || this.pendingImage) return;
    const controller = new AbortController();
    this.checkController = controller;
    this.store.setState({ checkStatus: "checking", imageFailure: null });
    const release = await applyTimeout(
      this.fetchRelease(controller.signal),
      CHECK_TIMEOUT_MS,
    ).catch(() => null);
    if (controller.signal.aborted) return;
    if (release) this.cacheRelease(release);
    this.endCheck(release ? "succeeded" : "failed");
  }

  /** Resolves to the verified image of the cached release. Concurrent calls share one download. */
  prepareImage(): Promise<ImageResult> {
    this.pendingImage ??= this.loadImage().finally(() => {
      this.pendingImage = null;
    });
    return this.pendingImage;
  }

  /** Keeps the file while any saved module still needs it. */
  discardInstalledImage(): void {
    const { cached } = this;
    if (!cached?.isDownloaded || this.pendingImage) return;
    const isNeeded = this.savedModules.modules.some((module) =>
      isUpgrade(module.firmwareVersion, cached.release.version),
    );
    if (isNeeded) return;
    this.saveCache({ ...cached, isDownloaded: false });
    void deleteImage(this.dependencies);
  }

  dispose(): void {
    this.checkController?.abort();
    this.downloadController?.abort();
  }

  private async fetchRelease(
    signal: AbortSignal,
  ): Promise<FirmwareRelease | null> {
    const { network, releaseSource } = this.dependencies;
    if (await network.isOffline()) return null;
    return releaseSource.fetchLatestRelease(signal);
  }

  private endCheck(checkStatus: CheckStatus): void {
    this.checkController?.abort();
    this.checkController = null;
    this.store.setState({ checkStatus });
  }

  private cacheRelease(release: FirmwareRelease): void {
    const { cached } = this;
    const isSameImage = cached?.release.sha256 === release.sha256;
    if (!isSameImage) void deleteImage(this.dependencies);
    this.saveCache({
      release,
      checkedAt: Date.now(),
      isDownloaded: isSameImage && cached.isDownloaded,
    });
  }

  private async loadImage(): Promise<ImageResult> {
    const { cached } = this;
    if (!cached) throw new Error("prepareImage needs a cached release");
    if (this.checkController) this.endCheck("idle");
    this.downloadController = new AbortController();
    const result = await loadVerifiedImage({
      ...cached,
      dependencies: this.dependencies,
      abortController: this.downloadController,
      onProgress: (imageProgress) =>
        this.store.setState({ imageProgress, imageFailure: null }),
    });
    const imageFailure = result.status === "failed" ? result.failure : null;
    this.saveCache({ ...cached, isDownloaded: !imageFailure });
    this.store.setState({ imageProgress: null, imageFailure });
    return result;
  }

  private saveCache(cached: CachedRelease): void {
    this.store.setState({ cached });
    this.repository.saveRelease(cached).catch(ignoreReportedFailure);
  }
}
