import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTextForm } from "@/components/common/use-text-form";
import { getShortId } from "@/components/modules/advertisement-view";
import { parseNickname } from "@/components/modules/nickname-input";
import { useAppServices } from "@/composition/services-context";
import {
  AppText,
  Button,
  ListRow,
  RowGroup,
  ScreenLayout,
  TextField,
} from "@/design-system";
import type { PairingState } from "@/domain/modules/module-pairing";

type ModuleNamingStepProps = {
  header: ReactElement;
  pairingState: Extract<PairingState, { phase: "naming" }>;
  onSaved: (hardwareId: string) => void;
};

export function ModuleNamingStep({
  header,
  pairingState,
  onSaved,
}: ModuleNamingStepProps): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useAppServices();
  const { fieldProps, isSaving, saveText } = useTextForm({
    initialText: "",
    parseText: (text) => parseNickname(text, t),
    onSave: (nickname) => pairing.saveModule(nickname).then(onSaved),
  });

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={t("modules.scan.save")}
          isLoading={isSaving}
          onPress={saveText}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon="check"
          iconTone="positive"
          title={t("modules.scan.found")}
          detail={t("modules.scan.namingDetail", {
            shortId: getShortId(pairingState.bleDeviceId),
            version: pairingState.info.firmwareVersion,
          })}
        />
      </RowGroup>
      <AppText role="heading" variant="heading">
        {t("modules.scan.namingTitle")}
      </AppText>
      <TextField
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        label={t("modules.nickname.label")}
        placeholder={t("modules.nickname.placeholder")}
        hint={t("modules.nickname.hint")}
        {...fieldProps}
      />
    </ScreenLayout>
  );
}
