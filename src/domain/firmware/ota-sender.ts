import type { ModuleLink } from "@/domain/link/module-link";
import type { BleConnection } from "@/domain/ports/ble-central";
import { BUSY_ERROR, type CommandFailure } from "@/domain/protocol/command";
import { CHARACTERISTIC_UUIDS } from "@/domain/protocol/gatt";
import {
  parseOtaStatus,
  parseResumeOffset,
} from "@/domain/protocol/ota-frames";
import { OtaTransfer, type TransferOutcome } from "./ota-transfer";
import { type ProgressListener, startProgressMeter } from "./update-progress";

export type SendFailure =
  Exclude<TransferOutcome, "completed"> | "moduleBusy" | "moduleRefused";

/** The `ota_*` commands and the OTA characteristic of one module. */
export class OtaSender {
  private subscribedConnection: BleConnection | null = null;
  private transfer: OtaTransfer | null = null;

  constructor(private readonly link: ModuleLink) {}

  /** Resolves to null once the module has confirmed every byte of `image`. */
  async sendImage(
    image: Uint8Array,
    sha256: string,
    onProgress: ProgressListener,
  ): Promise<SendFailure | null> {
    const { connection } = this.link;
    if (!connection) return "linkLost";
    this.subscribeOnce(connection);
    const sizeBytes = image.length;
    const begin = await this.link.sendCommand({
      cmd: "ota_begin",
      sizeBytes,
      sha256,
    });
    if (this.link.connection !== connection) return "linkLost";
    if (begin.status !== "acknowledged") return getBeginFailure(begin);

    const resumeOffset = parseResumeOffset(begin.ack, sizeBytes);
    const onConfirmed = startProgressMeter(
      { stage: "transfer", startBytes: resumeOffset, totalBytes: sizeBytes },
      onProgress,
    );
    const removeStateListener = this.link.onState(() =>
      this.transfer?.endTransfer("linkLost"),
    );
    void connection.requestPriority("high");
    const outcome = await new Promise<TransferOutcome>((onEnd) => {
      const options = { connection, image, resumeOffset, onConfirmed, onEnd };
      this.transfer = new OtaTransfer(options);
      this.transfer.startTransfer();
    });
    this.transfer = null;
    removeStateListener();
    void connection.requestPriority("balanced");
    return outcome === "completed" ? null : outcome;
  }

  /** Resolves to null when the module may be installing, which includes a lost ack. */
  async commitImage(): Promise<SendFailure | null> {
    const { status } = await this.link.sendCommand({ cmd: "ota_end" });
    if (status === "rejected") return "moduleRefused";
    return status === "notSent" ? "linkLost" : null;
  }

  /**
   * Frees a module that still waits for image data. After a dropped link it sends nothing,
   * so that the module keeps its offset for a retry.
   */
  async abortImage(): Promise<void> {
    if (this.link.connection !== this.subscribedConnection) return;
    await this.link.sendCommand({ cmd: "ota_abort" });
  }

  /** A subscription cannot be removed: it lasts as long as its connection. */
  private subscribeOnce(connection: BleConnection): void {
    if (connection === this.subscribedConnection) return;
    this.subscribedConnection = connection;
    connection.subscribe(CHARACTERISTIC_UUIDS.ota, (bytes) => {
      const status = parseOtaStatus(bytes);
      if (status) this.transfer?.handleStatus(status);
    });
  }
}

function getBeginFailure(failure: CommandFailure): SendFailure {
  if (failure.status !== "rejected") return "transferStalled";
  return failure.err === BUSY_ERROR ? "moduleBusy" : "moduleRefused";
}
