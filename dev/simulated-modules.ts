import { FakeModule } from "@test/fakes/module/fake-module";

/** Noise that moves the last displayed digit now and then. */
const VISIBLE_NOISE_SCALE = 2.2;

export type SimulatedModules = [FakeModule, FakeModule, FakeModule];

export function createSimulatedModules(): SimulatedModules {
  return [
    new FakeModule({
      hardwareId: "HC-00A41F",
      bleDeviceId: "24:6F:28:00:A4:1F",
      noiseScale: VISIBLE_NOISE_SCALE,
      rssiDbm: -52,
    }),
    new FakeModule({
      hardwareId: "HC-007C02",
      bleDeviceId: "24:6F:28:00:7C:02",
      noiseScale: VISIBLE_NOISE_SCALE,
      seed: 2,
      rssiDbm: -71,
      firmwareVersion: "1.4.2",
      relayCount: 2,
      ph: 6.74,
      ecMsCm: 2.61,
      tempC: 22.8,
    }),
    new FakeModule({
      hardwareId: "HC-0019E8",
      bleDeviceId: "24:6F:28:00:19:E8",
      noiseScale: VISIBLE_NOISE_SCALE,
      seed: 3,
      rssiDbm: -88,
      relayCount: 0,
      ph: 5.94,
      ecMsCm: 1.31,
      tempC: 19.6,
    }),
  ];
}
