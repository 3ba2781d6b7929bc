import { useWindowDimensions } from "react-native";
import { sizes } from "../tokens";

/** Returns the `flexBasis` of a title in a wrapping row, scaled with the text size. */
export function useTitleMinWidth(): number {
  return sizes.titleMinWidth * useWindowDimensions().fontScale;
}
