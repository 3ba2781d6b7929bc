import type { ReactNode } from "react";
import { ChoiceRow, PanelSection, type SectionProps } from "./panel-controls";

export function FirmwareSection({ module }: SectionProps): ReactNode {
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
    </PanelSection>
  );
}
