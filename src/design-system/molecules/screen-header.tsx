import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { IconButton } from "../atoms/icon-button";
import { useTitleMinWidth } from "../theme/use-title-min-width";
import { sizes, spacing } from "../tokens";

type ScreenHeaderProps = {
  title: string;
  /** A compact `Pill`, or a string, which is shown as mono text. */
  subtitle?: ReactNode;
  leading?: { kind: "back" | "close"; label: string; onPress: () => void };
  trailing?: ReactNode;
};

const leadingIcons = { back: "arrow-back", close: "close" } as const;

/** A longer title uses the smaller type, so that a name is not truncated. */
const maxLargeTitleLength = 18;

export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const titleMinWidth = useTitleMinWidth();
  return (
    <View style={styles.header}>
      {leading && (
        <IconButton
          icon={leadingIcons[leading.kind]}
          accessibilityLabel={leading.label}
          onPress={leading.onPress}
        />
      )}
      <View style={[styles.titles, { flexBasis: titleMinWidth }]}>
        <AppText
          role="heading"
          variant={
            title.length > maxLargeTitleLength
              ? "screenTitleSmall"
              : "screenTitle"
          }
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {typeof subtitle === "string" ? (
          <AppText
            variant="detail"
            color="textSubdued"
            numberOfLines={2}
            style={styles.title}
          >
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: "flex-start",
    justifyContent: "center",
  },
  title: { alignSelf: "stretch" },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginStart: "auto",
  },
});
