import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./app-text";

/** A subdued explanation under a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSubdued" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 6 } });
