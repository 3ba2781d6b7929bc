import { usePreventRemove } from "@react-navigation/native";
import noop from "lodash/noop";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import type { StackScreenProps } from "@/navigation/routes";
import { FirmwareOverview } from "./firmware-overview";
import { UpdateFailureStep } from "./update-failure-step";
import { UpdateProgressStep } from "./update-progress-step";
import { UpdateSuccessStep } from "./update-success-step";

export function FirmwareScreen({
  navigation,
}: StackScreenProps<"Firmware">): ReactElement {
  const { firmwareReleases } = useAppServices();
  const { firmwareUpdater } = useModuleServices();
  const { update, isBusy } = useStore(firmwareUpdater.store);

  usePreventRemove(isBusy, noop);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isBusy });
  }, [navigation, isBusy]);

  useEffect(() => {
    void firmwareReleases.checkForRelease();
    return () => firmwareUpdater.dismissOutcome();
  }, [firmwareReleases, firmwareUpdater]);

  switch (update.status) {
    case "idle":
      return <FirmwareOverview />;
    case "running":
      return <UpdateProgressStep {...update} />;
    case "installed":
      return <UpdateSuccessStep {...update} />;
    default:
      return <UpdateFailureStep outcome={update} isRetrying={isBusy} />;
  }
}
