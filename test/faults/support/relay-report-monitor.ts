import type { FakeModule } from "@test/fakes/module/fake-module";
import { FIRMWARE_UUIDS } from "@test/fakes/module/firmware-messages";
import type { RelayService } from "@/domain/relays/relay-service";

type RelayReport = { index: number; on: boolean; atMs: number };

/** Compares each relay state that the app shows with the acks that the module delivered. */
export class RelayReportMonitor {
  readonly unreportedStates: RelayReport[] = [];
  private readonly reports: RelayReport[] = [];

  constructor(private readonly module: FakeModule) {
    const acceptConnection = module.acceptConnection.bind(module);
    module.acceptConnection = (onClose) => {
      const connection = acceptConnection(onClose);
      const sendNotification = connection.sendNotification.bind(connection);
      connection.sendNotification = (uuid, bytes) => {
        if (uuid === FIRMWARE_UUIDS.ack) this.recordAck(bytes);
        sendNotification(uuid, bytes);
      };
      return connection;
    };
  }

  /** A change needs a report at that instant. A state restored at launch needs any earlier one. */
  watchRelays(relays: RelayService): () => void {
    return relays.store.subscribe(({ channels }, previous) => {
      const atMs = performance.now();
      for (const { index, lastKnownOn: on } of channels) {
        const previousOn = previous.channels[index]?.lastKnownOn;
        const isReported = this.reports.some(
          (report) =>
            report.index === index &&
            report.on === on &&
            (previousOn === undefined || report.atMs === atMs),
        );
        if (on !== previousOn && !isReported)
          this.unreportedStates.push({ index, on, atMs });
      }
    });
  }

  private recordAck(bytes: Uint8Array): void {
    const ack = JSON.parse(new TextDecoder().decode(bytes));
    const atMs = performance.now();
    for (const [index, state] of (ack.relays ?? []).entries()) {
      this.reports.push({ index, on: state === 1, atMs });
    }
    if (ack.on === undefined) return;
    const command = this.module
      .getReceivedCommands()
      .find(({ id }) => id === ack.id);
    this.reports.push({ index: Number(command?.index), on: ack.on, atMs });
  }
}
