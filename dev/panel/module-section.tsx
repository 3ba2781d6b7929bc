import type { FakeModule } from "@test/fakes/module/fake-module";
import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

const UNNOTICED_POWER_LOSS_MS = 5000;

type ModuleSectionProps = PanelTargets & {
  onSelectModule: (module: FakeModule) => void;
};

export function ModuleSection({
  simulator,
  module,
  onSelectModule,
}: ModuleSectionProps): ReactNode {
  const linkStatus = module.isConnected ? "link up" : "link down";
  return (
    <PanelSection
      title="Module"
      status={`${module.hardwareId} · ${linkStatus}`}
    >
      <ChoiceRow
        label="Control"
        options={simulator.modules.map((option) => [
          option.hardwareId.slice(-4),
          option,
        ])}
        value={module}
        onChange={onSelectModule}
      />
      <ChoiceRow
        label="Power"
        options={[
          ["On", "on"],
          ["Off", "off"],
        ]}
        value={module.getPowerState()}
        onChange={(powerState) => module.setPowerState(powerState)}
      />
      <ControlRow label="Link">
        <Chip label="Drop" onPress={() => module.dropLink()} />
        <Chip label="Reboot" onPress={() => module.reboot()} />
        <Chip
          label="Off, unnoticed for 5 s"
          onPress={() => module.setPowerState("off", UNNOTICED_POWER_LOSS_MS)}
        />
      </ControlRow>
      <ChoiceRow
        label="MTU"
        options={[23, 185, 247, 517].map((mtu) => [String(mtu), mtu])}
        value={module.mtu}
        onChange={(mtu) => {
          module.mtu = mtu;
          module.dropLink();
        }}
      />
    </PanelSection>
  );
}
