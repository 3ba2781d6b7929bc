import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

const FOREIGN_DOSE_SEC = 20;

export function OutputsSection({ module }: PanelTargets): ReactNode {
  const { pumps } = module;
  const pump = pumps.getStatus();
  const relayStates = module.getRelayStates();
  const pumpStatus = pump ? `${pump.name} ${pump.remainingSec} s` : "idle";
  const relayStatus = relayStates.map(Number).join("") || "none";
  return (
    <PanelSection
      title="Pumps and relays"
      status={`${pumpStatus} · relays ${relayStatus}`}
    >
      <ChoiceRow
        label="Pump"
        options={[
          ["Working", "none"],
          ["Ignores timer", "ignoresTimer"],
          ["Ignores stop too", "ignoresStop"],
        ]}
        value={pumps.getFault()}
        onChange={(fault) => pumps.setFault(fault)}
      />
      <ControlRow label="Another phone">
        <Chip
          label={`Runs nutrient for ${FOREIGN_DOSE_SEC} s`}
          onPress={() => pumps.startForeignDose("nutrient", FOREIGN_DOSE_SEC)}
        />
        <Chip
          label="Inverts the relays"
          onPress={() =>
            module.setRelayStates(relayStates.map((isOn) => !isOn))
          }
        />
      </ControlRow>
      <ChoiceRow
        label="Channels"
        options={[0, 2, 4, 8].map((count) => [String(count), count])}
        value={relayStates.length}
        onChange={(length) =>
          module.setRelayStates(
            Array.from({ length }, (_, index) => relayStates[index] ?? false),
          )
        }
      />
    </PanelSection>
  );
}
