import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useModuleServices } from "@/composition/services-context";
import { Button, type ButtonAction } from "@/design-system";
import type { Probe } from "@/domain/calibration/calibration-record";

type ProbeReturnButtonProps = Pick<ButtonAction, "variant" | "disabled"> & {
  probe: Probe;
};

/** Ends the exclusion of the probe's readings, and closes the wizard. */
export function ProbeReturnButton({
  probe,
  ...buttonProps
}: ProbeReturnButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calibration } = useModuleServices();
  return (
    <Button
      {...buttonProps}
      label={t("calibration.probeReturn.confirm")}
      onPress={() => {
        calibration.markProbeReturned(probe);
        navigation.goBack();
      }}
    />
  );
}
