import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Button, Icon, sizes, spacing, TouchTarget } from "@/design-system";

const MODULE_ACTIONS = ["rename", "remove"] as const;
const ACTIONS_WIDTH = 128;

export type ModuleAction = (typeof MODULE_ACTIONS)[number];

type SwipeActionsProps = {
  nickname: string;
  onAction: (action: ModuleAction) => void;
  children: ReactNode;
};

/** Reveals Rename and Remove on a swipe, or on a tap of the button in the row's corner. */
export function SwipeActions({
  nickname,
  onAction,
  children,
}: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const toggleActions = (): void => {
    if (isOpen) swipeable.current?.close();
    else swipeable.current?.openRight();
    setIsOpen(!isOpen);
  };
  const renderActions = (): ReactElement => (
    <View style={styles.actions}>
      {isOpen &&
        MODULE_ACTIONS.map((action) => (
          <Button
            key={action}
            size="compact"
            variant={action === "remove" ? "dangerSubtle" : "secondary"}
            label={t(`modules.devices.${action}`)}
            style={styles.action}
            onPress={() => {
              toggleActions();
              onAction(action);
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
      <TouchTarget
        role="button"
        aria-label={t("modules.devices.actions", { nickname })}
        aria-expanded={isOpen}
        onPress={toggleActions}
        style={styles.toggle}
      >
        <Icon name="more-vert" color="textSubdued" />
      </TouchTarget>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { width: ACTIONS_WIDTH, gap: spacing.sm, paddingLeft: spacing.sm },
  action: { flex: 1 },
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
