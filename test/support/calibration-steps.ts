import { SETTLING_DURATION_MS } from "./calibration-data";
import { advanceTimers, pressButton, pressControl } from "./render-app";

/** Goes from the Dashboard to the wizard's setup step. */
export async function openWizard(probeLabel = "pH"): Promise<void> {
  await pressButton(/^Calibrate,/);
  await pressButton(`Calibrate ${probeLabel}`);
}

/** Goes from the Dashboard to the instructions for the first point. */
export async function startWizard(
  probeLabel = "pH",
  modeLabel = "Two points",
): Promise<void> {
  await openWizard(probeLabel);
  await pressControl("radio", new RegExp(modeLabel));
  await pressButton("Start");
}

export async function captureNextPoint(): Promise<void> {
  await pressButton("The probe is in the cup");
  await advanceTimers(SETTLING_DURATION_MS);
  await pressButton("Capture");
}
