import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAppServices } from "@/composition/services-context";
import type { StackScreenProps } from "@/navigation/routes";
import { StackHeader } from "@/screens/common/stack-header";
import { ModuleNamingStep } from "./module-naming-step";
import { ModuleScanStep } from "./module-scan-step";

export function AddModuleScreen({
  navigation,
}: StackScreenProps<"AddModule">): ReactElement {
  const { t } = useTranslation();
  const { pairing, moduleDirectory } = useAppServices();
  const pairingState = useStore(pairing.store);

  useEffect(() => () => pairing.cancelPairing(), [pairing]);

  const openModule = (hardwareId: string): void => {
    void moduleDirectory.findServices(hardwareId)?.link.connectModule();
    navigation.replace("ModuleTabs", { hardwareId });
  };
  const header = (
    <StackHeader title={t("modules.scan.title")} leadingKind="close" />
  );

  return pairingState.phase === "naming" ? (
    <ModuleNamingStep
      header={header}
      pairingState={pairingState}
      onSaved={openModule}
    />
  ) : (
    <ModuleScanStep
      header={header}
      pairingState={pairingState}
      onOpenModule={openModule}
    />
  );
}
