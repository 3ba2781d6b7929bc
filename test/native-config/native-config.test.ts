import { execFileSync } from "node:child_process";
import path from "node:path";

type ManifestElement = { $: Record<string, string> };

const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type=introspect", "--json"],
    {
      cwd: path.resolve(__dirname, "../.."),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  ),
)._internal.modResults;

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest;
  const permissions: ManifestElement[] = [
    ...manifest["uses-permission"],
    ...manifest["uses-permission-sdk-23"],
  ];
  const getName = ({ $ }: ManifestElement) =>
    $["android:name"]?.replace("android.permission.", "");
  const getAttributes = (name: string) =>
    permissions.filter((entry) => getName(entry) === name).map(({ $ }) => $);

  it("requests only the permissions that the app uses", () => {
    const requested = permissions.filter(({ $ }) => !$["tools:node"]);
    expect(requested.map(getName).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  it.each(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"])(
    "requests %s only up to Android 11",
    (name) => {
      expect(getAttributes(name)).toMatchObject([
        { "android:maxSdkVersion": "30" },
      ]);
    },
  );

  it("declares that a scan never derives a location", () => {
    expect(getAttributes("BLUETOOTH_SCAN")).toMatchObject([
      { "android:usesPermissionFlags": "neverForLocation" },
    ]);
  });

  it.each([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ])("removes %s, which a library or the template adds", (name) => {
    expect(getAttributes(name)).toMatchObject([{ "tools:node": "remove" }]);
  });

  it("disables backup and device-to-device transfer", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });
});

describe("Info.plist", () => {
  const { infoPlist } = ios;

  it("explains Bluetooth by what the grower does with it", () => {
    expect(infoPlist.NSBluetoothAlwaysUsageDescription).toMatch(/pH.*pumps/);
  });

  it("declares no other permission for a release", () => {
    const releaseKeys = Object.keys(infoPlist).filter(
      // expo-dev-launcher's build phase deletes its own text from a release.
      (key) =>
        key.endsWith("UsageDescription") &&
        !infoPlist[key].includes("Expo Dev Launcher"),
    );
    expect(releaseKeys).toEqual(["NSBluetoothAlwaysUsageDescription"]);
  });

  it("declares no background mode", () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it("registers no development URL scheme", () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ["tankside", "com.tankside.app"] },
    ]);
  });

  it("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });
});
