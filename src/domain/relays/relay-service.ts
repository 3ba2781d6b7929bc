import isEqual from "lodash/isEqual";
import { createStore } from "zustand/vanilla";
import { StorageQueue } from "@/domain/common/storage-queue";
import type { InfoReply, ModuleLink } from "@/domain/link/module-link";
import type { CommandOutcome } from "@/domain/protocol/command";
import { parseRelayState } from "@/domain/protocol/command-ack";
import type { RelayChannel, RelayRepository } from "./relay-channel";

export type RelaysState = {
  /** As many as the module last reported. */
  channels: RelayChannel[];
  /** The requested state by channel index, while its command has no outcome. */
  pendingStates: Partial<Record<number, boolean>>;
};

/** The relays of one module. A channel's state changes only with an ack or an `info`. */
export class RelayService {
  readonly store = createStore<RelaysState>(() => ({
    channels: [],
    pendingStates: {},
  }));
  /** Includes channels beyond the current count, whose labels return with them. */
  private readonly labels = new Map<number, string>();
  /** By channel index, the sequence number of the last acknowledged command. */
  private readonly ackSequences = new Map<number, number>();
  private readonly removeInfoListener;
  private readonly storageQueue = new StorageQueue();

  constructor(
    private readonly moduleId: string,
    private readonly link: ModuleLink,
    private readonly repository: RelayRepository,
  ) {
    this.removeInfoListener = link.onInfo((reply) => this.applyInfo(reply));
  }

  async loadChannels(relayCount: number): Promise<void> {
    const channels = await this.repository.listChannels(this.moduleId);
    for (const { index, label } of channels) this.labels.set(index, label);
    if (this.link.latestInfo) this.applyInfo(this.link.latestInfo);
    else this.store.setState({ channels: channels.slice(0, relayCount) });
  }

  /** Resolves to null, and sends nothing, while the channel has a command pending. */
  async switchRelay(
    index: number,
    on: boolean,
  ): Promise<CommandOutcome | null> {
    if (this.store.getState().pendingStates[index] !== undefined) return null;
    const sequence = this.link.nextSequence;
    const sending = this.link.sendCommand({ cmd: "relay", index, on });
    this.setPendingState(index, on);
    const outcome = await sending;
    if (outcome.status === "acknowledged") {
      this.ackSequences.set(index, sequence);
      const confirmedOn = parseRelayState(outcome.ack, on);
      this.applyStates(
        this.states.map((state, at) => (at === index ? confirmedOn : state)),
      );
    }
    this.setPendingState(index, undefined);
    return outcome;
  }

  /** Rejects, and changes nothing, when the write fails. */
  async renameRelay(index: number, label: string): Promise<void> {
    await this.repository.saveLabel(this.moduleId, index, label);
    this.labels.set(index, label);
    this.publishChannels(this.states);
  }

  dispose(): void {
    this.removeInfoListener();
  }

  private get states(): boolean[] {
    return this.store.getState().channels.map(({ lastKnownOn }) => lastKnownOn);
  }

  private applyInfo({ info, sequence }: InfoReply): void {
    const knownStates = this.states;
    this.applyStates(
      info.relayStates.map((reportedOn, index) => {
        const isOutdated = sequence < (this.ackSequences.get(index) ?? 0);
        return isOutdated ? (knownStates[index] ?? reportedOn) : reportedOn;
      }),
    );
  }

  private applyStates(states: boolean[]): void {
    if (isEqual(states, this.states)) return;
    this.publishChannels(states);
    void this.storageQueue.enqueueOperation(() =>
      this.repository.saveStates(this.moduleId, states),
    );
  }

  private publishChannels(states: boolean[]): void {
    this.store.setState({
      channels: states.map((lastKnownOn, index) => ({
        index,
        label: this.labels.get(index) ?? "",
        lastKnownOn,
      })),
    });
  }

  private setPendingState(index: number, on: boolean | undefined): void {
    this.store.setState(({ pendingStates }) => ({
      pendingStates: { ...pendingStates, [index]: on },
    }));
  }
}
