import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionPill } from "@/components/modules/connection-pill";
import { IconButton, ScreenHeader } from "@/design-system";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

/** The header of a module's tabs. `trailing` replaces the module settings button. */
export function ModuleHeader({
  trailing,
}: {
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, nickname } = useSavedModule();
  const state = useConnectionState();
  return (
    <ScreenHeader
      title={nickname}
      subtitle={<ConnectionPill state={state} placement="header" />}
      leading={{
        kind: "back",
        label: t("common.back"),
        onPress: () => navigation.dispatch(StackActions.popToTop()),
      }}
      trailing={
        trailing ?? (
          <IconButton
            icon="tune"
            accessibilityLabel={t("modules.moduleSettings")}
            onPress={() =>
              navigation.navigate("ModuleSettings", { hardwareId })
            }
          />
        )
      }
    />
  );
}
