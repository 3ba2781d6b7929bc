import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

export function FirmwareSection({
  simulator,
  module,
}: PanelTargets): ReactNode {
  const { releaseSource, network, battery } = simulator.firmware;
  return (
    <PanelSection
      title="Firmware"
      status={module.ota.isReceiving ? "receiving an image" : "idle"}
    >
      <ChoiceRow
        label="Installed"
        options={["1.3.0", "1.4.2"].map((version) => [version, version])}
        value={module.firmwareVersion}
        onChange={(version) => {
          module.firmwareVersion = version;
          module.reboot();
        }}
      />
      <ChoiceRow
        label="Network"
        options={[
          ["Online", true],
          ["Offline", false],
        ]}
        value={network.isConnected}
        onChange={(isConnected) => {
          network.isConnected = isConnected;
        }}
      />
      <ChoiceRow
        label="Server"
        options={[
          ["Answers", "normal"],
          ["Refuses", "failing"],
          ["Hangs", "silent"],
        ]}
        value={releaseSource.checkMode}
        onChange={(mode) => {
          releaseSource.checkMode = mode;
        }}
      />
      <ChoiceRow
        label="File"
        options={[
          ["Intact", "normal"],
          ["Corrupted", "corrupted"],
          ["Truncated", "truncated"],
          ["Oversized", "oversized"],
          ["Missing", "failing"],
          ["Stalls", "silent"],
        ]}
        value={releaseSource.fileMode}
        onChange={(mode) => {
          releaseSource.fileMode = mode;
        }}
      />
      <ChoiceRow<number | null>
        label="Battery"
        options={[
          ["80%", 80],
          ["15%", 15],
          ["Unknown", null],
        ]}
        value={battery.status.levelPercent}
        onChange={(levelPercent) => {
          battery.status = { levelPercent, isCharging: false };
        }}
      />
      <ChoiceRow<string>
        label="Boots into"
        options={[
          ["New image", "1.4.2"],
          ["Old image", "1.3.0"],
        ]}
        value={module.ota.nextFirmwareVersion}
        onChange={(version) => {
          module.ota.nextFirmwareVersion = version;
        }}
      />
      <ControlRow label="Next update">
        <Chip
          label="Drop link halfway"
          onPress={() => {
            module.ota.dropLinkAtOffset = releaseSource.image.length / 2;
          }}
        />
        <Chip
          label="Refuse image"
          onPress={() => module.acks.rejectNextCommand("ota_end", "bad_hash")}
        />
      </ControlRow>
    </PanelSection>
  );
}
