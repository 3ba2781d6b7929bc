import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ScreenLayout, StepIndicator, spacing } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { useIsShortWindow } from "./use-is-short-window";

type WizardLayoutProps = {
  probe: Probe;
  pointCount: number;
  /** 0 is the setup, 1 to `pointCount` are the points, and the next is the review or result. */
  stepIndex: number;
  title?: string;
  body?: string;
  footer: ReactNode;
  children: ReactNode;
};

export function WizardLayout({
  probe,
  pointCount,
  stepIndex,
  title,
  body,
  footer,
  children,
}: WizardLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useSavedModule();
  const isShortWindow = useIsShortWindow();
  const isPointStep = stepIndex >= 1 && stepIndex <= pointCount;
  const pointSubtitle = t("calibration.progress.point", {
    nickname,
    number: stepIndex,
    total: pointCount,
  });
  const header = (
    <>
      <StackHeader
        leadingKind="close"
        title={t("calibration.wizardTitle", {
          probe: t(`readings.sensor.${probe}`),
        })}
        subtitle={isPointStep ? pointSubtitle : nickname}
      />
      <View style={styles.progress}>
        <StepIndicator
          tone={probe}
          stepCount={pointCount + 2}
          currentStep={stepIndex + 1}
          accessibilityLabel={t("calibration.progress.label")}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {title && (
        <View style={styles.introduction}>
          <AppText
            role="heading"
            variant={isShortWindow ? "screenTitleSmall" : "heading"}
          >
            {title}
          </AppText>
          {body && (
            <AppText
              variant={isShortWindow ? "caption" : "body"}
              color="textSubdued"
            >
              {body}
            </AppText>
          )}
        </View>
      )}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
});
