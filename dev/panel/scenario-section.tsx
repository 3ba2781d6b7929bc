import type { ReactNode } from "react";
import {
  Chip,
  ControlRow,
  PanelSection,
  type PanelTargets,
} from "./panel-controls";

export function ScenarioSection({ simulator }: PanelTargets): ReactNode {
  return (
    <PanelSection title="Scenario">
      <ControlRow label="Replace all data">
        <Chip
          label="Demo with history"
          onPress={() => simulator.loadDemoScenario()}
        />
        <Chip label="First run" onPress={() => simulator.resetToFirstRun()} />
      </ControlRow>
    </PanelSection>
  );
}
