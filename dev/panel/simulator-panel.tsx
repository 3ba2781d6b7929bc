import { type ReactNode, useEffect, useReducer, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText, spacing } from "@/design-system";
import type { Simulator } from "../simulator";
import { CommandsSection } from "./commands-section";
import { FirmwareSection } from "./firmware-section";
import { ModuleSection } from "./module-section";
import { OutputsSection } from "./outputs-section";
import { RefreshPanelContext } from "./panel-controls";
import { PhoneSection } from "./phone-section";
import { ProbesSection } from "./probes-section";
import { ReadingsSection } from "./readings-section";
import { ScenarioSection } from "./scenario-section";

const REFRESH_INTERVAL_MS = 500;

export function SimulatorPanel({
  simulator,
}: {
  simulator: Simulator;
}): ReactNode {
  const [module, setModule] = useState(simulator.modules[0]);
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const sectionProps = { simulator, module };

  return (
    <RefreshPanelContext value={refreshPanel}>
      <ScrollView testID="simulator-panel" contentContainerStyle={styles.page}>
        <View>
          <AppText variant="screenTitle">Simulator</AppText>
          <AppText variant="caption" color="textSubdued">
            The app is real. The modules and the phone around it are simulated.
          </AppText>
        </View>
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScenarioSection {...sectionProps} />
            <ModuleSection {...sectionProps} onSelectModule={setModule} />
            <ReadingsSection {...sectionProps} />
            <OutputsSection {...sectionProps} />
          </View>
          <View style={styles.column}>
            <ProbesSection {...sectionProps} />
            <CommandsSection {...sectionProps} />
            <FirmwareSection {...sectionProps} />
            <PhoneSection {...sectionProps} />
          </View>
        </View>
      </ScrollView>
    </RefreshPanelContext>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.gutter, paddingVertical: spacing.lg },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 350, gap: spacing.gap },
});
