import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import type { IconGlyph } from "../atoms/icon";
import { IconTile } from "../atoms/icon-tile";
import type { Tone } from "../theme/tone";
import { spacing } from "../tokens";

type EmptyStateProps = {
  title: string;
  body?: string;
  /** Shown in a circle, with the content centred in the free space. */
  icon?: IconGlyph;
  tone?: Tone;
  /** Shown at full width, with the text left-aligned under it. */
  illustration?: ReactNode;
  /** Actions, under the text. */
  children?: ReactNode;
};

/** The content of an empty list, an error or a result. */
export function EmptyState({
  title,
  body,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const align = illustration ? "left" : "center";
  return (
    <View style={[styles.container, !illustration && styles.centered]}>
      {illustration}
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size="large" />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={illustration ? "heading" : "screenTitle"}
          align={align}
        >
          {title}
        </AppText>
        {body ? (
          <AppText color="textSubdued" align={align}>
            {body}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gutter },
  centered: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.lg,
  },
  icon: { alignItems: "center" },
  text: { gap: spacing.sm },
});
