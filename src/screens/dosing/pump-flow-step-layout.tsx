import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PUMP_TONES } from "@/components/dosing/pump-appearance";
import {
  AppText,
  ScreenLayout,
  SectionLabel,
  StepIndicator,
} from "@/design-system";
import type { Pump } from "@/domain/dosing/dose-event";
import { StackHeader } from "@/screens/common/stack-header";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

const STEP_COUNT = 3;

export function PumpFlowHeader({ pump }: { pump: Pump }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackHeader
      leadingKind="close"
      title={t("dosing.flow.title", { pump: t(`dosing.pump.${pump}`) })}
      subtitle={useSavedModule().nickname}
    />
  );
}

type PumpFlowStepLayoutProps = {
  pump: Pump;
  /** From 1. */
  step: number;
  title: string;
  body: string;
  footer: ReactNode;
  children: ReactNode;
};

export function PumpFlowStepLayout({
  pump,
  step,
  title,
  body,
  footer,
  children,
}: PumpFlowStepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const stepLabel = t("dosing.flow.step", { step, total: STEP_COUNT });
  return (
    <ScreenLayout header={<PumpFlowHeader pump={pump} />} footer={footer}>
      <StepIndicator
        stepCount={STEP_COUNT}
        currentStep={step}
        tone={PUMP_TONES[pump]}
        accessibilityLabel={stepLabel}
      />
      <SectionLabel>{stepLabel}</SectionLabel>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSubdued">{body}</AppText>
      {children}
    </ScreenLayout>
  );
}
