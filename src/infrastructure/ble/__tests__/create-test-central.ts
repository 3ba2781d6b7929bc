import { FakeBleManager } from "@test/fakes/fake-ble-manager";
import { Platform } from "react-native";
import type { BleConnectOptions } from "@/domain/ports/ble-central";
import { PlxBleCentral } from "../plx-ble-central";

export const SERVICE_UUID = "service-uuid";
export const CONNECT_TIMEOUT_MS = 10_000;

export function createTestCentral() {
  const manager = new FakeBleManager(Platform.OS);
  const createManager = jest.fn(() => manager);
  const central = new PlxBleCentral(createManager);
  const onConnectionLost = jest.fn();

  function connectDevice(
    overrides: Partial<BleConnectOptions> = {},
    deviceId: string = manager.deviceId,
  ) {
    return central.connect(deviceId, {
      serviceUuid: SERVICE_UUID,
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal: new AbortController().signal,
      refreshGatt: false,
      onConnectionLost,
      ...overrides,
    });
  }

  return { manager, createManager, central, onConnectionLost, connectDevice };
}

/** Resolves to the `BleFailureCode` that `promise` rejects with, or to null. */
export function getFailureCode(promise: Promise<unknown>) {
  return promise.then(
    () => null,
    (error) => error.code,
  );
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
