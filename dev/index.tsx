import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { App } from "@/app";
import { PreviewLayout } from "./frame/preview-layout";
import { applyLargeText } from "./large-text";
import { readLaunchOptions } from "./launch-options";
import { Simulator } from "./simulator";

const launchOptions = readLaunchOptions();
if (launchOptions.text === "large") applyLargeText();
const simulator = new Simulator(launchOptions);

// Browser tests and screenshot scripts drive the simulator through this global.
globalThis.simulator = simulator;

function SimulatedApp(): ReactNode {
  const { isAppRunning, launchCount } = useStore(simulator.processStore);
  return (
    <PreviewLayout simulator={simulator} hasPanel={launchOptions.hasPanel}>
      {isAppRunning ? (
        <App key={launchCount} dependencies={simulator.dependencies} />
      ) : null}
    </PreviewLayout>
  );
}

void simulator.launchApp();
registerRootComponent(SimulatedApp);
