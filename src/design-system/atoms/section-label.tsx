import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../tokens";
import { AppText } from "./app-text";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSubdued"
      isUppercase
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
