import { NavigationContainer, useTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ScreenAccessoryContext } from "@/design-system";
import { CalibrateScreen } from "@/screens/calibration/calibrate-screen";
import { CalibrationDetailScreen } from "@/screens/calibration/calibration-detail-screen";
import { CalibrationWizardScreen } from "@/screens/calibration/calibration-wizard-screen";
import { DoseLogScreen } from "@/screens/dosing/dose-log-screen";
import { PumpFlowScreen } from "@/screens/dosing/pump-flow-screen";
import { ExportScreen } from "@/screens/export/export-screen";
import { FirmwareScreen } from "@/screens/firmware/firmware-screen";
import { ReadingDetailScreen } from "@/screens/history/reading-detail-screen";
import { useSettings } from "@/screens/hooks/use-settings";
import { JournalEntryScreen } from "@/screens/journal/journal-entry-screen";
import { AddModuleScreen } from "@/screens/modules/add-module-screen";
import { AppAlerts } from "@/screens/modules/app-alerts";
import { DevicesScreen } from "@/screens/modules/devices-screen";
import { OnboardingScreen } from "@/screens/modules/onboarding-screen";
import { AboutScreen } from "@/screens/settings/about-screen";
import { CropPickerScreen } from "@/screens/settings/crop-picker-screen";
import { ModuleSettingsScreen } from "@/screens/settings/module-settings-screen";
import { ModuleTargetsScreen } from "@/screens/settings/module-targets-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { ModuleTabs } from "./module-tabs";
import type { RootStackParams } from "./routes";
import { wrapModuleScreen, wrapScreen } from "./screen-wrappers";

const Stack = createNativeStackNavigator<RootStackParams>();
const appAlerts = <AppAlerts />;

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const hasCompletedOnboarding = useSettings(
    (settings) => settings.hasCompletedOnboarding,
  );

  return (
    <ScreenAccessoryContext value={appAlerts}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={wrapScreen}
        >
          {hasCompletedOnboarding ? (
            <>
              <Stack.Screen name="Devices" component={DevicesScreen} />
              <Stack.Screen name="AddModule" component={AddModuleScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Group screenLayout={wrapModuleScreen}>
                <Stack.Screen name="ModuleTabs" component={ModuleTabs} />
                <Stack.Screen
                  name="ReadingDetail"
                  component={ReadingDetailScreen}
                />
                <Stack.Screen name="DoseLog" component={DoseLogScreen} />
                <Stack.Screen name="PumpFlow" component={PumpFlowScreen} />
                <Stack.Screen
                  name="JournalEntry"
                  component={JournalEntryScreen}
                />
                <Stack.Screen name="Export" component={ExportScreen} />
                <Stack.Screen name="Calibrate" component={CalibrateScreen} />
                <Stack.Screen
                  name="CalibrationWizard"
                  component={CalibrationWizardScreen}
                />
                <Stack.Screen
                  name="CalibrationDetail"
                  component={CalibrationDetailScreen}
                />
                <Stack.Screen name="Firmware" component={FirmwareScreen} />
                <Stack.Screen
                  name="ModuleSettings"
                  component={ModuleSettingsScreen}
                />
                <Stack.Screen
                  name="ModuleTargets"
                  component={ModuleTargetsScreen}
                />
                <Stack.Screen name="CropPicker" component={CropPickerScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenAccessoryContext>
  );
}
