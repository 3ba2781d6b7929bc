import { AppState, type AppStateStatus } from "react-native";
import { nativeAppState } from "../native-app-state";

it.each<[AppStateStatus[], boolean[]]>([
  [["inactive", "active"], []],
  [
    ["inactive", "background", "active"],
    [false, true],
  ],
  [["background", "background"], [false]],
])("reports the states %j as %j", (states, expected) => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  nativeAppState.subscribe(listener);
  for (const state of states) addEventListener.mock.lastCall?.[1](state);
  expect(listener.mock.calls.flat()).toEqual(expected);
});
