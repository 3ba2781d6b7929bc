import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Icon, type IconGlyph } from "../atoms/icon";
import { IconTile } from "../atoms/icon-tile";
import { TouchTarget } from "../atoms/touch-target";
import type { Tone } from "../theme/tone";
import { useTitleMinWidth } from "../theme/use-title-min-width";
import { sizes, spacing } from "../tokens";

type ListRowProps = {
  title: string;
  /** Mono text under the title. */
  detail?: string;
  /** Mono text after the title. */
  value?: string;
  icon?: IconGlyph;
  iconTone?: Tone;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Defaults to true for an enabled row with `onPress` and no `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the text that a screen reader reads for a row with `onPress`. */
  accessibilityLabel?: string;
};

/** Has no horizontal padding: the `RowGroup`, sheet or screen around it provides that. */
export function ListRow({
  title,
  detail,
  value,
  icon,
  iconTone,
  trailing,
  onPress,
  disabled = false,
  hasChevron = Boolean(onPress) && !trailing && !disabled,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const titleMinWidth = useTitleMinWidth();
  // A trailing control is a full touch target high, so it needs less padding.
  const isDense = Boolean(trailing) && !icon && !detail;
  const rowStyle = [styles.row, isDense && styles.denseRow];
  // A value moves under a title that it does not fit beside. A detail or a
  // trailing node makes the text wrap first.
  const flexBasis = detail || trailing ? titleMinWidth : "auto";

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.columns}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText
            variant="rowTitle"
            color={disabled ? "textSubdued" : "textPrimary"}
          >
            {title}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="textSubdued">
              {detail}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="detailLarge"
            color="textSubdued"
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textSubdued" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.listRow,
    paddingVertical: spacing.gap,
  },
  denseRow: { paddingVertical: spacing.sm },
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  value: { flexShrink: 1 },
});
