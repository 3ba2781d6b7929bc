import { type PermissionStatus, PermissionsAndroid } from "react-native";
import { State } from "react-native-ble-plx";
import {
  createAndroidPermissions,
  createIosPermissions,
} from "../bluetooth-permissions";
import { createTestCentral, flushPromises } from "./create-test-central";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const SCAN = "android.permission.BLUETOOTH_SCAN";
const CONNECT = "android.permission.BLUETOOTH_CONNECT";
const FINE_LOCATION = "android.permission.ACCESS_FINE_LOCATION";

/** Answers every system prompt with `result`, and returns the granted set. */
function stubAndroidPrompt(result: PermissionStatus) {
  const grants = new Set<string>();
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async (name) => grants.has(name));
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => {
      if (result === "granted") for (const name of names) grants.add(name);
      return Object.fromEntries(names.map((name) => [name, result])) as never;
    });
  return grants;
}

describe("Android", () => {
  it.each([
    [30, [FINE_LOCATION]],
    [31, [SCAN, CONNECT]],
  ])("on API %d requests %j", async (apiLevel, expected) => {
    const grants = stubAndroidPrompt("granted");
    await createAndroidPermissions(apiLevel).requestAccess();
    expect([...grants]).toEqual(expected);
  });

  it.each([
    ["granted", "granted"],
    ["denied", "denied"],
    ["never_ask_again", "blocked"],
  ] as const)("reports the result %s as %s", async (result, expected) => {
    stubAndroidPrompt(result);
    expect(await createAndroidPermissions(31).requestAccess()).toBe(expected);
  });

  it("is denied while one of two permissions is missing", async () => {
    stubAndroidPrompt("granted").add(SCAN);
    expect(await createAndroidPermissions(31).getStatus()).toBe("denied");
  });

  it("stays blocked after a permanent denial", async () => {
    stubAndroidPrompt("never_ask_again");
    const permissions = createAndroidPermissions(31);
    await permissions.requestAccess();
    expect(await permissions.getStatus()).toBe("blocked");
  });

  it("is granted after a grant in system settings", async () => {
    const grants = stubAndroidPrompt("never_ask_again");
    const permissions = createAndroidPermissions(31);
    await permissions.requestAccess();
    grants.add(SCAN).add(CONNECT);
    expect(await permissions.getStatus()).toBe("granted");
  });
});

describe("iOS", () => {
  it.each([
    [State.PoweredOn, "granted"],
    [State.PoweredOff, "granted"],
    [State.Unsupported, "granted"],
    [State.Unauthorized, "blocked"],
  ])("reports state %s as %s", async (state, expected) => {
    const { central, manager } = createTestCentral();
    manager.setState(state);
    expect(await createIosPermissions(central).getStatus()).toBe(expected);
  });

  it("waits for the answer to the prompt", async () => {
    const { central, manager } = createTestCentral();
    manager.setState(State.Unknown);
    const status = createIosPermissions(central).requestAccess();
    await flushPromises();
    manager.setState(State.Unauthorized);
    expect(await status).toBe("blocked");
  });
});
