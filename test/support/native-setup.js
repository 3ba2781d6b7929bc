// Only the mocks that the libraries themselves publish.
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

require("react-native-reanimated").setUpTests();

// The published stand-ins use a delay of 0, which runs an animation 1000 times per fake second.
const FRAME_DURATION_MS = 16;
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

// An icon that renders before its font has loaded updates outside `act`.
beforeAll(() =>
  require("expo-font").loadAsync(
    require("@/design-system/font-assets").fontAssets,
  ),
);
