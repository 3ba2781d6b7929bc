// Assumed values: docs/protocol.md lists what the specification fixes.
const createUuid = (index: number): string =>
  `aeff000${index}-2938-4093-a269-d2c87b0f1ade`;

export const SERVICE_UUID = createUuid(1);

export const CHARACTERISTIC_UUIDS = {
  readings: createUuid(2),
  command: createUuid(3),
  ack: createUuid(4),
  ota: createUuid(5),
};

/** The smallest MTU whose payload, 182 bytes, holds every JSON message. */
export const MIN_MTU = 185;
