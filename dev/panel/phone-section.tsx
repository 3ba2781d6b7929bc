import type { ReactNode } from "react";
import type { BluetoothState } from "@/domain/ports/ble-central";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

export function PhoneSection({ simulator }: PanelTargets): ReactNode {
  const { phone } = simulator;
  const { bleCentral, permissions, appState, keepAwake } = phone;
  const { database } = simulator.storage;
  const displayStatus =
    keepAwake.activeTags.size > 0 ? "kept awake" : "can sleep";
  return (
    <PanelSection
      title="Phone"
      status={`links: ${bleCentral.openConnectionCount} · display ${displayStatus}`}
    >
      <ChoiceRow
        label="Permission"
        options={[
          ["Granted", "granted"],
          ["Denied", "denied"],
          ["Blocked", "blocked"],
        ]}
        value={permissions.status}
        onChange={(status) => phone.setPermission(status)}
      />
      <ChoiceRow<BluetoothState>
        label="Bluetooth"
        options={[
          ["On", "poweredOn"],
          ["Off", "poweredOff"],
          ["Unsupported", "unsupported"],
        ]}
        value={bleCentral.getState()}
        onChange={(state) => bleCentral.setState(state)}
      />
      <ChoiceRow
        label="Location"
        options={[
          ["On", true],
          ["Off", false],
        ]}
        value={bleCentral.isLocationEnabled}
        onChange={(isEnabled) => {
          bleCentral.isLocationEnabled = isEnabled;
        }}
      />
      <ControlRow label="Connects">
        <Chip
          label="Fail next 2"
          onPress={() => bleCentral.failNextConnects(2, "gattError")}
        />
        <Chip
          label="Fail next 10"
          onPress={() => bleCentral.failNextConnects(10, "gattError")}
        />
      </ControlRow>
      <ChoiceRow
        label="App is in"
        options={[
          ["Foreground", true],
          ["Background", false],
        ]}
        value={appState.isForeground}
        onChange={(isForeground) => appState.setForeground(isForeground)}
      />
      <ChoiceRow
        label="Disk"
        options={[
          ["Has space", false],
          ["Full", true],
        ]}
        value={database.isDiskFull}
        onChange={(isFull) => {
          database.isDiskFull = isFull;
        }}
      />
      <ChoiceRow
        label="Database"
        options={[
          ["Opens", false],
          ["Fails to open", true],
        ]}
        value={database.failsToOpen}
        onChange={(failsToOpen) => {
          database.failsToOpen = failsToOpen;
          if (failsToOpen) void simulator.restartApp();
        }}
      />
      <ControlRow label="Process">
        <Chip label="Restart the app" onPress={() => simulator.restartApp()} />
      </ControlRow>
    </PanelSection>
  );
}
