import {
  getCalibrationCommandNames,
  SETTLING_DURATION_MS,
} from "@test/support/calibration-data";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  ACK_DURATION_MS,
  advanceTime,
  getStoredStatuses,
  RECONNECT_DURATION_MS,
  restartServices,
  startReview,
  startSession,
  TIMEOUT_DURATION_MS,
  waitForOutcome,
} from "./session-steps";

installFakeTimers();

type SessionContext = Awaited<ReturnType<typeof startSession>>;

async function startMeasuring() {
  const context = await startSession();
  context.session.startMeasuring();
  await advanceTime(SETTLING_DURATION_MS);
  return context;
}

async function startCapture() {
  const context = await startMeasuring();
  void context.session.capturePoint();
  return context;
}

/** `cal_commit` is written, and its ack is 900 ms away. */
async function startCommit() {
  const context = await startReview();
  context.module.acks.delayMs = 1000;
  void context.session.commitCalibration();
  await advanceTime(ACK_DURATION_MS);
  return context;
}

async function removeModule({ app, module }: SessionContext) {
  await waitForOutcome(
    app.moduleDirectory.removeModule(module.hardwareId),
    TIMEOUT_DURATION_MS,
  );
}

const interruptions = {
  "leaving the wizard": ({ calibration }: SessionContext) =>
    calibration.closeSession(),
  "a lost link": ({ module }: SessionContext) => module.dropLink(),
  "a killed app": restartServices,
};

describe.each([
  ["preparing", startSession],
  ["measuring", startMeasuring],
  ["capturing", startCapture],
  ["reviewing", startReview],
])("while %s", (_phase, startPhase) => {
  describe.each([
    ["leaving the wizard", "cancelled"],
    ["a lost link", "failed"],
    ["a killed app", "failed"],
  ] as const)("%s", (interruption, expectedStatus) => {
    async function interruptPhase() {
      const context = await startPhase();
      await interruptions[interruption](context);
      await advanceTime(RECONNECT_DURATION_MS);
      return context;
    }

    it(`stores ${expectedStatus}`, async () => {
      const context = await interruptPhase();

      expect(await getStoredStatuses(context)).toEqual([expectedStatus]);
    });

    it("ends the module's calibration mode", async () => {
      const { module } = await interruptPhase();

      expect(module.probes.isCalibrating).toBe(false);
    });
  });
});

it("stores cancelled when the wizard closes before cal_commit is written", async () => {
  const context = await startReview();

  void context.session.commitCalibration();
  context.calibration.closeSession();
  await advanceTime(ACK_DURATION_MS);

  expect(await getStoredStatuses(context)).toEqual(["cancelled"]);
});

describe("cal_cancel", () => {
  it("is not repeated once it is acknowledged", async () => {
    const context = await startSession();
    await restartServices(context);

    context.module.dropLink();
    await advanceTime(RECONNECT_DURATION_MS);

    expect(getCalibrationCommandNames(context.module)).toEqual([
      "cal_start",
      "cal_cancel",
    ]);
  });

  it("is repeated on the next connection when it gets no ack", async () => {
    const { calibration, module } = await startSession();
    module.setAckMode("silent");
    calibration.closeSession();
    await advanceTime(TIMEOUT_DURATION_MS);

    module.setAckMode("normal");
    module.dropLink();
    await advanceTime(RECONNECT_DURATION_MS);

    expect(module.probes.isCalibrating).toBe(false);
  });
});

describe.each([
  ["measuring", startMeasuring],
  ["committing", startCommit],
])(
  "removing the module before the last ack, after leaving while %s",
  (_phase, startPhase) => {
    async function leaveAndRemoveModule() {
      const context = await startPhase();
      context.module.acks.delayMs = 1000;
      context.calibration.closeSession();
      await advanceTime(ACK_DURATION_MS);
      await removeModule(context);
      return context;
    }

    it("reports no storage failure", async () => {
      const { app } = await leaveAndRemoveModule();

      expect(app.storageStatus.getState().hasWriteFailed).toBe(false);
    });

    it("leaves no timer", async () => {
      await leaveAndRemoveModule();

      expect(jest.getTimerCount()).toBe(0);
    });
  },
);

describe("with a full disk", () => {
  async function commitWithFullDisk() {
    const context = await startReview();
    context.dependencies.database.isDiskFull = true;
    await waitForOutcome(context.session.commitCalibration());
    return context;
  }

  it("a commit succeeds", async () => {
    const { calibration } = await commitWithFullDisk();

    expect(calibration.store.getState().records).toMatchObject([
      { status: "ok" },
    ]);
  });

  it("the result is stored with the next write that succeeds", async () => {
    const context = await commitWithFullDisk();
    context.dependencies.database.isDiskFull = false;

    context.calibration.markProbeReturned("ph");
    await advanceTime(ACK_DURATION_MS);

    expect(await getStoredStatuses(context)).toEqual(["ok"]);
  });
});
