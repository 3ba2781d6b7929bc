import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True where a step needs its compact layout to keep the reading and the button in view together. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
