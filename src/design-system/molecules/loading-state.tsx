import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { useColorTokens } from "../theme/color-scheme";
import { spacing } from "../tokens";

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColorTokens();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.textSubdued} />
      <AppText color="textSubdued" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    padding: spacing.lg,
  },
});
