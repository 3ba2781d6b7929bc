import { DEFAULT_ACK_DELAY_MS } from "@test/fakes/module/fake-ack-channel";
import type { ReactNode } from "react";
import {
  Chip,
  ChoiceRow,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

const FAULT_COMMANDS = ["dose", "stop", "relay", "cal_commit"];

export function CommandsSection({ module }: PanelTargets): ReactNode {
  const { acks } = module;
  const latestCommands = module
    .getReceivedCommands()
    .slice(-4)
    .map(({ cmd }) => cmd);
  return (
    <PanelSection
      title="Commands"
      status={latestCommands.join(" › ") || "none received"}
    >
      <ChoiceRow
        label="Answer"
        options={[
          ["Normal", "normal"],
          ["Silent", "silent"],
          ["Busy", "busy"],
        ]}
        value={acks.mode}
        onChange={(mode) => module.setAckMode(mode)}
      />
      <ChoiceRow
        label="Ack delay"
        options={[
          ["None", DEFAULT_ACK_DELAY_MS],
          ["2 s", 2000],
          ["4 s, too late", 4000],
        ]}
        value={acks.delayMs}
        onChange={(delayMs) => {
          acks.delayMs = delayMs;
        }}
      />
      <ChoiceRow
        label="Refusals"
        options={[
          ["With id", false],
          ["Without id", true],
        ]}
        value={acks.omitsRefusalIds}
        onChange={(isOmitted) => {
          acks.omitsRefusalIds = isOmitted;
        }}
      />
      <ControlRow label="Lose next ack of">
        {FAULT_COMMANDS.map((cmd) => (
          <Chip
            key={cmd}
            label={cmd}
            onPress={() => acks.dropNextAcks(1, cmd)}
          />
        ))}
      </ControlRow>
      <ControlRow label="Refuse next">
        {FAULT_COMMANDS.map((cmd) => (
          <Chip
            key={cmd}
            label={cmd}
            onPress={() => acks.rejectNextCommand(cmd, "fault")}
          />
        ))}
      </ControlRow>
    </PanelSection>
  );
}
