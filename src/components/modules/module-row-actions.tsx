import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Button, Icon, sizes, spacing, TouchTarget } from "@/design-system";

const MODULE_ACTIONS = ["rename", "remove"] as const;
const SWIPE_WIDTH = 140;

export type ModuleAction = (typeof MODULE_ACTIONS)[number];

type ModuleRowActionsProps = {
  nickname: string;
  onAction: (action: ModuleAction) => void;
  /** `isSwiped` is true from the start of a swipe until it closes. The row must ignore presses then. */
  children: (isSwiped: boolean) => ReactNode;
};

/** Reveals Rename and Remove beside the row on a swipe, or under it on a tap of its corner button. */
export function ModuleRowActions({
  nickname,
  onAction,
  children,
}: ModuleRowActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  const renderButtons = (hideButtons: () => void): ReactElement[] =>
    MODULE_ACTIONS.map((action) => (
      <Button
        key={action}
        size="compact"
        icon={action === "remove" ? "delete-outline" : "edit"}
        variant={action === "remove" ? "dangerSubtle" : "secondary"}
        label={t(`modules.devices.${action}`)}
        style={styles.button}
        onPress={() => {
          hideButtons();
          onAction(action);
        }}
      />
    ));

  return (
    <View>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, swipeable) => (
          <View style={styles.besideRow}>
            {isSwiped && renderButtons(swipeable.close)}
          </View>
        )}
      >
        {children(isSwiped)}
        <TouchTarget
          role="button"
          aria-label={t("modules.devices.actions", { nickname })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Icon
            name={isExpanded ? "expand-less" : "more-vert"}
            color="textSubdued"
          />
        </TouchTarget>
      </Swipeable>
      {isExpanded && (
        <View style={styles.underRow}>
          {renderButtons(() => setIsExpanded(false))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  besideRow: { width: SWIPE_WIDTH, gap: spacing.sm, paddingLeft: spacing.sm },
  underRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1 },
  toggle: {
    position: "absolute",
    right: 0,
    bottom: spacing.gap,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
