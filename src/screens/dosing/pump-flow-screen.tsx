import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFlowRate } from "@/components/dosing/dose-text";
import { useModuleServices } from "@/composition/services-context";
import { Button, EmptyState, ScreenLayout } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import type { StackScreenProps } from "@/navigation/routes";
import { CollectionStep, PrimingStep } from "./pump-flow-run-steps";
import { PumpFlowHeader } from "./pump-flow-step-layout";
import { VolumeStep } from "./pump-flow-volume-step";

type FlowStep =
  | { name: "priming" | "collection" | "saved" }
  | { name: "volume"; runSec: number };

export function PumpFlowScreen({
  route,
  navigation,
}: StackScreenProps<"PumpFlow">): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { settings } = useModuleServices().doseAdvisor;
  const [step, setStep] = useState<FlowStep>({ name: "priming" });
  const { pump } = route.params;
  const showCollectionStep = (): void => setStep({ name: "collection" });

  switch (step.name) {
    case "priming":
      return <PrimingStep pump={pump} onNext={showCollectionStep} />;
    case "collection":
      return (
        <CollectionStep
          pump={pump}
          onCollected={(runSec) => setStep({ name: "volume", runSec })}
        />
      );
    case "volume":
      return (
        <VolumeStep
          pump={pump}
          runSec={step.runSec}
          onRepeat={showCollectionStep}
          onSaved={() => setStep({ name: "saved" })}
        />
      );
    case "saved": {
      const flowRate = settings.store.getState().flowRateMlPerSec[pump];
      return (
        <ScreenLayout
          header={<PumpFlowHeader pump={pump} />}
          footer={
            <Button label={t("common.done")} onPress={navigation.goBack} />
          }
        >
          <EmptyState
            icon="check"
            tone="positive"
            title={describeFlowRate(flowRate, formatters, t)}
            body={t("dosing.flow.savedBody", {
              pump: t(`dosing.pump.${pump}`),
            })}
          />
        </ScreenLayout>
      );
    }
  }
}
