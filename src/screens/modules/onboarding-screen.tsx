import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SproutIllustration } from "@/components/modules/sprout-illustration";
import { useAppServices } from "@/composition/services-context";
import {
  AppText,
  Button,
  EmptyState,
  Footnote,
  ListRow,
  ScreenHeader,
  ScreenLayout,
} from "@/design-system";
import { useBluetoothRemedy } from "@/screens/hooks/use-bluetooth-remedy";

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { bluetooth, settings } = useAppServices();
  const remedy = useBluetoothRemedy();
  const [hasAsked, setHasAsked] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  // Bluetooth that is merely off is handled where it matters, on the next screens.
  const obstacle = remedy?.problem === "bluetoothOff" ? null : remedy;
  const isAllowed = hasAsked && obstacle === null;

  // This also fires when the grower returns from the system settings with access granted.
  useEffect(() => {
    if (isAllowed) void settings.completeOnboarding();
  }, [isAllowed, settings]);

  const requestPermission = async (): Promise<void> => {
    setIsAsking(true);
    await bluetooth.requestPermission();
    setIsAsking(false);
    setHasAsked(true);
  };
  const header = <ScreenHeader title={t("modules.appName")} />;
  const allowButton = (
    <Button
      label={t("connection.allowBluetooth")}
      variant={obstacle ? "secondary" : "primary"}
      isLoading={isAsking}
      onPress={requestPermission}
    />
  );

  if (obstacle) {
    return (
      <ScreenLayout
        header={header}
        footer={
          <>
            {obstacle.action && <Button {...obstacle.action} />}
            {obstacle.problem === "permissionDenied" && allowButton}
            <Button
              label={t("modules.onboarding.continue")}
              variant="secondary"
              onPress={() => void settings.completeOnboarding()}
            />
          </>
        }
      >
        <EmptyState
          icon="bluetooth-disabled"
          tone={obstacle.problem === "unsupported" ? "error" : "warning"}
          title={obstacle.title}
          body={obstacle.body}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} footer={allowButton}>
      <SproutIllustration />
      <AppText role="heading" variant="heading">
        {t("modules.onboarding.heading")}
      </AppText>
      <AppText color="textSubdued">{t("modules.onboarding.body")}</AppText>
      <View>
        <ListRow
          icon="bluetooth"
          title={t("modules.onboarding.bluetoothTitle")}
          detail={t("modules.onboarding.bluetoothDetail")}
        />
        <ListRow
          icon="lock"
          title={t("modules.onboarding.privateTitle")}
          detail={t("modules.onboarding.privateDetail")}
        />
      </View>
      <Footnote>{t("modules.onboarding.locationNote")}</Footnote>
    </ScreenLayout>
  );
}
