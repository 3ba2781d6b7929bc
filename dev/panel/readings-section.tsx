import type { ReservoirValues } from "@test/fakes/module/fake-reservoir";
import type { Payload } from "@test/fakes/module/firmware-messages";
import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

const QUEUED_FRAME_COUNT = 300;

const RESERVOIR_PRESETS: {
  label: string;
  quantity: keyof ReservoirValues;
  values: number[];
}[] = [
  { label: "pH", quantity: "ph", values: [4.8, 5.3, 6.12, 6.8, 7.3] },
  { label: "EC", quantity: "ecMsCm", values: [0.1, 0.9, 1.84, 2.6] },
  { label: "Water, °C", quantity: "tempC", values: [15, 21.4, 27] },
];

const FRAME_OPTIONS: [string, Payload | null][] = [
  ["Measured", null],
  ["Settling", '{"ph":6.31,"ec":1.79,"t":21.4,"st":[0,0,0],"mv":[42.7,391.1]}'],
  ["No pH", '{"ph":null,"ec":1.84,"t":21.4,"st":[0,1,1],"mv":[null,402.1]}'],
  ["−127 °C", '{"ph":6.12,"ec":1.84,"t":-127,"st":[1,1,0],"mv":[53.7,402.1]}'],
  ["Probes unplugged", '{"ph":7.0,"ec":0,"t":-1023}'],
  ["Cut off", '{"ph":6.12,"ec":1.84'],
];

export function ReadingsSection({ module }: PanelTargets): ReactNode {
  const { ph, ecMsCm, tempC } = module.reservoir.getValues();
  return (
    <PanelSection
      title="Reservoir"
      status={`pH ${ph.toFixed(2)} · ${ecMsCm.toFixed(2)} mS/cm · ${tempC.toFixed(1)} °C`}
    >
      {RESERVOIR_PRESETS.map(({ label, quantity, values }) => (
        <ControlRow key={quantity} label={label}>
          {values.map((value) => (
            <Chip
              key={value}
              label={String(value)}
              onPress={() => module.reservoir.setValues({ [quantity]: value })}
            />
          ))}
        </ControlRow>
      ))}
      <ChoiceRow
        label="Frames"
        options={FRAME_OPTIONS}
        value={module.getReadingFrame()}
        onChange={(frame) => module.setReadingFrame(frame)}
      />
      <ChoiceRow
        label="Stability"
        options={[
          ["Reported", false],
          ["Omitted", true],
        ]}
        value={module.omitsStabilityFlags}
        onChange={(isOmitted) => {
          module.omitsStabilityFlags = isOmitted;
        }}
      />
      <ControlRow label="Queue">
        <Chip
          label="5 minutes of frames at once"
          onPress={() => module.sendFrameBurst(QUEUED_FRAME_COUNT)}
        />
      </ControlRow>
    </PanelSection>
  );
}
