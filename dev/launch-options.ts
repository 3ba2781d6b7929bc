import { getLinkingURL, parse } from "expo-linking";

/** The query parameters of the URL that opened the preview. */
export type LaunchOptions = {
  /** `scenario=demo` */
  isDemoRequested: boolean;
  /** False for `panel=off`. */
  hasPanel: boolean;
  /** `permission=denied|blocked` */
  permission: "granted" | "denied" | "blocked";
  /** `bluetooth=off|unsupported` */
  bluetooth: "on" | "off" | "unsupported";
  /** `location=off` */
  location: "on" | "off";
  /** `storage=full|broken` */
  storage: "normal" | "full" | "broken";
  /** `modules=off` powers every module off. */
  modules: "on" | "off";
  /** `platform=ios` leaves the app no way to turn Bluetooth on. */
  platform: "android" | "ios";
  /** `text=large` imitates the system's 200% text size. */
  text: "normal" | "large";
};

export function readLaunchOptions(): LaunchOptions {
  const url = getLinkingURL();
  const queryParams = url ? parse(url).queryParams : null;

  function readChoice<const Value extends string>(
    name: string,
    [defaultValue, ...otherValues]: [Value, ...Value[]],
  ): Value {
    const requestedValue = queryParams?.[name];
    return (
      otherValues.find((value) => value === requestedValue) ?? defaultValue
    );
  }

  return {
    isDemoRequested: readChoice("scenario", ["firstRun", "demo"]) === "demo",
    hasPanel: readChoice("panel", ["on", "off"]) === "on",
    permission: readChoice("permission", ["granted", "denied", "blocked"]),
    bluetooth: readChoice("bluetooth", ["on", "off", "unsupported"]),
    location: readChoice("location", ["on", "off"]),
    storage: readChoice("storage", ["normal", "full", "broken"]),
    modules: readChoice("modules", ["on", "off"]),
    platform: readChoice("platform", ["android", "ios"]),
    text: readChoice("text", ["normal", "large"]),
  };
}
