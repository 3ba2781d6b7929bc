import {
  createTestDependencies,
  type TestDependencies,
} from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app";
import { seedSavedModules } from "./seed-installation";
import { CONNECT_DURATION_MS } from "./start-services";

/** React flushes effects only when an `act` scope ends, so time advances in steps. */
const MAX_STEP_COUNT = 20;
const MIN_STEP_MS = 250;

export async function advanceTimers(durationMs: number): Promise<void> {
  const stepMs = Math.max(MIN_STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  let remainingMs = durationMs;
  do {
    const currentStepMs = Math.min(stepMs, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(currentStepMs));
    remainingMs -= currentStepMs;
  } while (remainingMs > 0);
}

/** Runs a change to a fake, such as a dropped link, and renders its immediate result. */
export async function applyChange(change: () => void): Promise<void> {
  await act(async () => {
    change();
  });
}

/** Launches the app and lets its saved modules connect. */
export async function renderApp(dependencies: TestDependencies): Promise<void> {
  render(<App dependencies={dependencies} />);
  await advanceTimers(0);
  await advanceTimers(CONNECT_DURATION_MS);
}

/** Kills the app and launches it again on the same stored data. */
export async function restartApp(
  dependencies: TestDependencies,
): Promise<void> {
  screen.unmount();
  await renderApp(dependencies);
}

/** Long enough for an ack, a query and a navigation transition. */
const SETTLE_DURATION_MS = 100;

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(control));
  await advanceTimers(SETTLE_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

export function openTab(name: string): Promise<void> {
  return pressControl("tab", name);
}

export function enterText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens a saved module's Dashboard from Devices. */
export async function openModule(nickname = "Tent A"): Promise<void> {
  await applyChange(() => fireEvent.press(screen.getByText(nickname)));
  await advanceTimers(SETTLE_DURATION_MS);
}

type DashboardOptions = {
  module?: FakeModule;
  /** Runs after the module is saved and before the app starts. */
  prepareData?: (dependencies: TestDependencies) => unknown;
};

/** Shows the Dashboard of one saved, connected module named "Tent A". */
export async function renderDashboard({
  module = new FakeModule(),
  prepareData,
}: DashboardOptions = {}): Promise<{
  dependencies: TestDependencies;
  module: FakeModule;
}> {
  const dependencies = createTestDependencies({ modules: [module] });
  await seedSavedModules(dependencies);
  await prepareData?.(dependencies);
  await renderApp(dependencies);
  await openModule();
  return { dependencies, module };
}
