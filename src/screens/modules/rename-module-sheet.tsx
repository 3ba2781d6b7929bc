import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { parseNickname } from "@/components/modules/nickname-input";
import { useAppServices } from "@/composition/services-context";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

/** Mount it only while it is open. */
export function RenameModuleSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { savedModules } = useAppServices();
  const module = useSavedModule();
  return (
    <TextPromptSheet
      title={t("modules.nickname.renameTitle")}
      field={{ label: t("modules.nickname.label"), autoCapitalize: "words" }}
      initialText={module.nickname}
      parseText={(text) => parseNickname(text, t)}
      onSave={(nickname) =>
        savedModules.updateModule(module.hardwareId, { nickname })
      }
      onClose={onClose}
    />
  );
}
