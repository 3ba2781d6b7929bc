import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useModuleServices } from "@/composition/services-context";
import { Button, IconButton } from "@/design-system";
import { useSavedModule } from "@/screens/hooks/use-saved-module";
import { ModuleHeader } from "@/screens/modules/module-header";

/** At 100% text size. In a narrower window the labelled button would need a row of its own. */
const LABELLED_BUTTON_MIN_WIDTH = 360;
/** Beside the labelled button, a longer nickname would be cut off. */
const LABELLED_BUTTON_MAX_NICKNAME_LENGTH = 20;

/** Memoized, because the screen renders between a tap on Dose and its write. */
export const DosingHeader = memo(function DosingHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId } = useModuleServices();
  const { width, fontScale } = useWindowDimensions();
  const { nickname } = useSavedModule();
  const hasRoomForLabel =
    width >= LABELLED_BUTTON_MIN_WIDTH * fontScale &&
    nickname.length <= LABELLED_BUTTON_MAX_NICKNAME_LENGTH;
  const label = t("dosing.log.title");
  const openDoseLog = (): void =>
    navigation.navigate("DoseLog", { hardwareId });
  return (
    <ModuleHeader
      trailing={
        hasRoomForLabel ? (
          <Button
            variant="surface"
            size="compact"
            icon="history"
            label={label}
            onPress={openDoseLog}
          />
        ) : (
          <IconButton
            icon="history"
            accessibilityLabel={label}
            onPress={openDoseLog}
          />
        )
      }
    />
  );
});
