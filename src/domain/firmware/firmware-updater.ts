import { createStore } from "zustand/vanilla";
import type { ModuleLink } from "@/domain/link/module-link";
import type { ModuleAvailability } from "@/domain/modules/module-availability";
import type { FirmwareDependencies } from "@/domain/ports/firmware";
import { isBatteryTooLow } from "./battery-rule";
import { type FirmwareRelease, isUpgrade } from "./firmware-release";
import type { FirmwareReleases } from "./firmware-releases";
import {
  isUnconfirmed,
  type UpdateOutcome,
  type UpdateState,
  type VersionChange,
} from "./firmware-update";
import { OtaSender } from "./ota-sender";
import type { UpdateRecorder } from "./update-recorder";
import { getVersionOutcome, runUpdate } from "./update-run";

type UpdaterOptions = {
  link: ModuleLink;
  availability: ModuleAvailability;
  releases: FirmwareReleases;
  recorder: UpdateRecorder;
  battery: FirmwareDependencies["battery"];
  getInstalledVersion: () => string;
};

type UpdaterState = {
  update: UpdateState;
  /** True from `startUpdate` until its outcome, including the checks before the first stage. */
  isBusy: boolean;
};

/** Updates one module to the cached release. */
export class FirmwareUpdater {
  readonly store = createStore<UpdaterState>(() => ({
    update: { status: "idle" },
    isBusy: false,
  }));
  private readonly sender: OtaSender;
  private readonly abortController = new AbortController();
  private readonly removeInfoListener;

  constructor(private readonly options: UpdaterOptions) {
    this.sender = new OtaSender(options.link);
    this.removeInfoListener = options.link.onInfo(({ info }) =>
      this.handleReportedVersion(info.firmwareVersion),
    );
  }

  private get update(): UpdateState {
    return this.store.getState().update;
  }

  async loadState(): Promise<void> {
    const { recorder } = this.options;
    await recorder.loadLatestRecord();
    if (!recorder.unconfirmedRecord) return;
    this.publishOutcome(recorder.unconfirmedRecord, {
      status: "failed",
      failure: "unconfirmed",
      stage: "reconnect",
    });
  }

  /**
   * Also retries: it reconnects first, and an interrupted transfer resumes.
   * After an `unconfirmed` outcome it only asks the module for its version.
   */
  async startUpdate(): Promise<void> {
    if (this.store.getState().isBusy) return;
    const { link, battery } = this.options;
    const isVersionUnknown = isUnconfirmed(this.update);
    this.store.setState({ isBusy: true });
    await link.connectModule();
    if (isVersionUnknown) await link.refreshInfo();
    else await this.updateIfAllowed(await isBatteryTooLow(battery));
    this.store.setState({ isBusy: false });
  }

  /** An `unconfirmed` outcome stays until the module reports its version. */
  dismissOutcome(): void {
    if (this.store.getState().isBusy || isUnconfirmed(this.update)) return;
    this.store.setState({ update: { status: "idle" } });
  }

  dispose(): void {
    this.abortController.abort();
    this.removeInfoListener();
  }

  private async updateIfAllowed(isBatteryLow: boolean): Promise<void> {
    const { availability, releases, getInstalledVersion } = this.options;
    const release = releases.cached?.release;
    const fromVersion = getInstalledVersion();
    if (!release || !isUpgrade(fromVersion, release.version)) {
      this.store.setState({ update: { status: "idle" } });
      return;
    }

    const versions = { fromVersion, toVersion: release.version };
    const blocker = isBatteryLow ? "batteryLow" : availability.blockReason;
    const outcome: UpdateOutcome = blocker
      ? { status: "blocked", blocker }
      : await this.installRelease(release, versions);
    if (this.abortController.signal.aborted) return;
    this.recordOutcome(versions, outcome);
    this.publishOutcome(versions, outcome);
  }

  private installRelease(
    release: FirmwareRelease,
    versions: VersionChange,
  ): Promise<UpdateOutcome> {
    const { link, releases, availability, recorder } = this.options;
    availability.setActivity("updating", true);
    return runUpdate({
      link,
      releases,
      release,
      sender: this.sender,
      signal: this.abortController.signal,
      onProgress: (progress) =>
        this.store.setState({
          update: { ...versions, status: "running", progress },
        }),
      onCommit: () => recorder.recordResult(versions, "unconfirmed"),
    }).finally(() => availability.setActivity("updating", false));
  }

  /** An attempt that never reached the module leaves no record. */
  private recordOutcome(versions: VersionChange, outcome: UpdateOutcome): void {
    if (outcome.status === "blocked" || isUnconfirmed(outcome)) return;
    const isImageFailure =
      outcome.status === "failed" &&
      (outcome.stage === "download" || outcome.stage === "verify");
    if (isImageFailure) return;
    this.options.recorder.recordResult(versions, outcome.status);
  }

  private publishOutcome(
    { fromVersion, toVersion }: VersionChange,
    outcome: UpdateOutcome,
  ): void {
    this.store.setState({ update: { fromVersion, toVersion, ...outcome } });
  }

  private handleReportedVersion(firmwareVersion: string): void {
    const { update } = this;
    this.options.releases.discardInstalledImage();
    if (update.status === "running") return;
    this.options.recorder.recordReportedVersion(firmwareVersion);
    if (update.status !== "failed") return;
    const outcome = getVersionOutcome(firmwareVersion, update.toVersion);
    if (isUnconfirmed(update)) {
      this.publishOutcome(update, outcome);
    } else if (outcome.status === "installed") {
      // The link dropped before the reboot, so the version check read the old image.
      this.recordOutcome(update, outcome);
      this.publishOutcome(update, outcome);
    }
  }
}
