import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../atoms/app-text";
import { Button, type ButtonAction } from "../atoms/button";
import { Icon, type IconGlyph } from "../atoms/icon";
import { type Tone, toneColorNames, useToneColors } from "../theme/tone";
import { useTitleMinWidth } from "../theme/use-title-min-width";
import { radii, spacing } from "../tokens";

type NoticeProps = {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: ButtonAction;
};

/** An inline message. Its action moves under the text if both do not fit in a row. */
export function Notice({
  title,
  body,
  tone = "neutral",
  icon,
  action,
}: NoticeProps): ReactNode {
  const { background } = useToneColors(tone);
  const color = toneColorNames[tone].foreground;
  const messageMinWidth = 2 * useTitleMinWidth();

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View
        accessible
        role={tone === "error" ? "alert" : undefined}
        style={[styles.message, { flexBasis: messageMinWidth }]}
      >
        {icon && <Icon name={icon} color={color} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {body ? <AppText variant="caption">{body}</AppText> : null}
        </View>
      </View>
      {action && <Button size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderRadius: radii.tile,
  },
  // The message takes the free width of a shared row; an action alone in its row fills it.
  message: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1, gap: spacing.xxs },
});
