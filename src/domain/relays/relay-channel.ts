export const MAX_RELAY_LABEL_LENGTH = 24;

export type RelayChannel = {
  /** From 0, as in the `relay` command. */
  index: number;
  /** Empty until the grower names the channel. */
  label: string;
  /** Always a state that the module reported. */
  lastKnownOn: boolean;
};

export interface RelayRepository {
  listChannels(moduleId: string): Promise<RelayChannel[]>;
  /** Stores the state of each channel by index, and keeps the labels. */
  saveStates(moduleId: string, states: boolean[]): Promise<void>;
  saveLabel(moduleId: string, index: number, label: string): Promise<void>;
}
