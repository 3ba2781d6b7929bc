import type {
  EcProbeCondition,
  ProbeLocation,
} from "@test/fakes/module/fake-probes";
import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

const SHARED_LOCATIONS: [string, ProbeLocation][] = [
  ["Reservoir", "reservoir"],
  ["Air", "air"],
];
const SHARED_CONDITIONS: [string, EcProbeCondition][] = [
  ["Healthy", "healthy"],
  ["Dirty", "dirty"],
  ["Worn", "worn"],
];

export function ProbesSection({ module }: PanelTargets): ReactNode {
  const { probes } = module;
  return (
    <PanelSection
      title="Probes"
      status={probes.isCalibrating ? "calibrating" : "measuring"}
    >
      <ChoiceRow
        label="In the wizard"
        options={[
          ["Moves by itself", true],
          ["Moved by hand", false],
        ]}
        value={probes.grower.isEnabled}
        onChange={(isEnabled) => {
          probes.grower.isEnabled = isEnabled;
        }}
      />
      <ChoiceRow
        label="pH probe in"
        options={[...SHARED_LOCATIONS, ["7.00", 7], ["4.00", 4], ["10.00", 10]]}
        value={probes.getLocation("ph")}
        onChange={(location) => probes.moveProbe("ph", location)}
      />
      <ChoiceRow
        label="EC probe in"
        options={[...SHARED_LOCATIONS, ["1.413", 1.413], ["12.88", 12.88]]}
        value={probes.getLocation("ec")}
        onChange={(location) => probes.moveProbe("ec", location)}
      />
      <ChoiceRow
        label="pH probe is"
        options={[...SHARED_CONDITIONS, ["Amplified", "amplified"]]}
        value={probes.getPhCondition()}
        onChange={(condition) => probes.setPhCondition(condition)}
      />
      <ChoiceRow
        label="EC probe is"
        options={SHARED_CONDITIONS}
        value={probes.getEcCondition()}
        onChange={(condition) => probes.setEcCondition(condition)}
      />
      <ControlRow label="Drift">
        <Chip
          label="pH reads high"
          onPress={() => probes.miscalibrateProbe("ph")}
        />
        <Chip
          label="EC reads high"
          onPress={() => probes.miscalibrateProbe("ec")}
        />
      </ControlRow>
    </PanelSection>
  );
}
