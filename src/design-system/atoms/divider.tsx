import type { ReactNode } from "react";
import { View } from "react-native";
import { useColorTokens } from "../theme/color-scheme";
import { sizes } from "../tokens";

export function Divider(): ReactNode {
  const colors = useColorTokens();
  return (
    <View style={{ height: sizes.divider, backgroundColor: colors.divider }} />
  );
}
