import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenLayout, spacing } from "@/design-system";
import { SENSORS } from "@/domain/readings/sensor";
import { CalibrateShortcut } from "@/screens/calibration/calibrate-shortcut";
import { ProbeReturnNotices } from "@/screens/calibration/probe-return-notices";
import { DosingShortcut } from "@/screens/dosing/dosing-shortcut";
import { FirmwareShortcut } from "@/screens/firmware/firmware-shortcut";
import { ModuleHeader } from "@/screens/modules/module-header";
import { ReconnectPrompt } from "@/screens/modules/reconnect-prompt";
import { RelaysShortcut } from "@/screens/relays/relays-shortcut";
import { LiveSensorTile } from "./live-sensor-tile";

export function DashboardScreen(): ReactElement {
  return (
    <ScreenLayout hasTabBar header={<ModuleHeader />}>
      <ReconnectPrompt />
      <ProbeReturnNotices />
      {SENSORS.map((sensor) => (
        <LiveSensorTile key={sensor} sensor={sensor} />
      ))}
      <View style={styles.shortcuts}>
        <DosingShortcut />
        <RelaysShortcut />
        <CalibrateShortcut />
        <FirmwareShortcut />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
