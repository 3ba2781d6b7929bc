import { BatteryState, getPowerStateAsync } from "expo-battery";
import { File, Paths } from "expo-file-system";
import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import { createFirmwareDependencies } from "../create-firmware-dependencies";

// expo-file-system publishes an in-memory mock; these two publish none.
jest.mock("expo-battery", () => ({
  ...jest.requireActual("expo-battery"),
  getPowerStateAsync: jest.fn(),
}));
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(),
}));

const { battery, network, firmwareFiles } = createFirmwareDependencies();

it.each([
  [Math.fround(0.3), BatteryState.UNPLUGGED, 30, false],
  [0.1, BatteryState.CHARGING, 10, true],
  [1, BatteryState.FULL, 100, true],
  [-1, BatteryState.UNKNOWN, null, false],
])(
  "converts battery level %d in state %d",
  async (batteryLevel, batteryState, levelPercent, isCharging) => {
    jest
      .mocked(getPowerStateAsync)
      .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
    expect(await battery.getStatus()).toEqual({ levelPercent, isCharging });
  },
);

it.each([
  [NetworkStateType.NONE, true],
  [NetworkStateType.UNKNOWN, false],
])("for network type %s, isOffline is %s", async (type, expected) => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ type, isConnected: false });
  expect(await network.isOffline()).toBe(expected);
});

it("reads the kept file from the document directory", async () => {
  const file = new File(Paths.document, "firmware.bin");
  file.create({ overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  expect([...((await firmwareFiles.readFile()) ?? [])]).toEqual([1, 2, 3]);
});

it("reads null after a repeated delete", async () => {
  new File(Paths.document, "firmware.bin").create({ overwrite: true });
  await firmwareFiles.deleteFile();
  await firmwareFiles.deleteFile();
  expect(await firmwareFiles.readFile()).toBeNull();
});
