import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  type ColorName,
  Icon,
  type IconGlyph,
  Surface,
  spacing,
} from "@/design-system";
import {
  UPDATE_STAGES,
  type UpdateStage,
} from "@/domain/firmware/update-progress";

const STATUS_ICONS = {
  done: { name: "check-circle", color: "positive" },
  active: { name: "radio-button-checked", color: "temperatureLine" },
  failed: { name: "cancel", color: "error" },
  pending: { name: "radio-button-unchecked", color: "textSubdued" },
} satisfies Record<string, { name: IconGlyph; color: ColorName }>;

type UpdateStageListProps = {
  currentStage: UpdateStage;
  currentStatus: "active" | "failed";
};

export function UpdateStageList({
  currentStage,
  currentStatus,
}: UpdateStageListProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = UPDATE_STAGES.indexOf(currentStage);
  const getStatus = (index: number): keyof typeof STATUS_ICONS => {
    if (index === currentIndex) return currentStatus;
    return index < currentIndex ? "done" : "pending";
  };

  return (
    <Surface>
      {UPDATE_STAGES.map((stage, index) => {
        const status = getStatus(index);
        const name = t(`firmware.stage.${stage}`);
        return (
          <View
            key={stage}
            accessible
            aria-label={`${name}, ${t(`firmware.stageStatus.${status}`)}`}
            style={styles.row}
          >
            <Icon {...STATUS_ICONS[status]} />
            <AppText
              variant="bodyStrong"
              color={status === "pending" ? "textSubdued" : "textPrimary"}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: 7,
  },
  name: { flex: 1 },
});
