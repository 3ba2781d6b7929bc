import {
  getCalibrationCommandNames,
  SETTLING_DURATION_MS,
} from "@test/support/calibration-data";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  type ConnectedModule,
  startConnectedModule,
} from "@test/support/start-services";
import {
  ACK_DURATION_MS,
  advanceTime,
  captureNextPoint,
  getStoredStatuses,
  RECONNECT_DURATION_MS,
  restartServices,
  startReview,
  startSession,
  TIMEOUT_DURATION_MS,
  TWO_POINT_PLAN,
  waitForOutcome,
} from "./session-steps";

installFakeTimers();

describe("starting", () => {
  it("sends nothing while a pump runs", async () => {
    const { services, module } = await startConnectedModule();
    services.availability.setActivity("pumpBusy", true);

    const outcome = await services.calibration.startCalibration(TWO_POINT_PLAN);

    expect(outcome).toEqual({ status: "blocked", reason: "pumpBusy" });
    expect(getCalibrationCommandNames(module)).toEqual([]);
  });

  it("blocks doses and keeps the display on until the session closes", async () => {
    const { services, dependencies, calibration } = await startSession();
    const getState = () => [
      services.availability.blockReason,
      dependencies.keepAwake.activeTags.size,
    ];
    expect(getState()).toEqual(["calibrating", 1]);

    calibration.closeSession();

    expect(getState()).toEqual([null, 0]);
  });

  it("keeps a calibration in progress out of the history", async () => {
    const { calibration } = await startSession();

    expect(calibration.store.getState().records).toEqual([]);
  });

  it("cancels a cal_start whose ack is lost", async () => {
    const { services, module } = await startConnectedModule();
    module.acks.dropNextAcks(1, "cal_start");

    const outcome = await waitForOutcome(
      services.calibration.startCalibration(TWO_POINT_PLAN),
      TIMEOUT_DURATION_MS,
    );

    expect(outcome).toEqual({ status: "timeout" });
    expect(module.probes.isCalibrating).toBe(false);
  });

  it("cancels when the wizard closes before the ack", async () => {
    const { services, module } = await startConnectedModule();
    const starting = services.calibration.startCalibration(TWO_POINT_PLAN);

    services.calibration.closeSession();
    await waitForOutcome(starting);

    expect(module.probes.isCalibrating).toBe(false);
    expect(services.availability.blockReason).toBeNull();
  });
});

describe("capturing", () => {
  const STABLE_FRAME = '{"ph":7,"ec":1.8,"t":21,"st":[1,1,1],"mv":[2,400]}';

  async function startSessionWithFrame(frame: string) {
    const context = await startSession();
    context.module.setReadingFrame(frame);
    await advanceTime(SETTLING_DURATION_MS);
    context.session.startMeasuring();
    return context;
  }

  it("ignores a stable reading from before the step", async () => {
    const { session } = await startSessionWithFrame(STABLE_FRAME);

    expect(await session.capturePoint()).toEqual({ status: "ignored" });
  });

  it("ignores a stale reading", async () => {
    const { session, module } = await startSessionWithFrame(STABLE_FRAME);
    await advanceTime(1000);
    module.setReadingFrame("not JSON");
    await advanceTime(5000);

    expect(await session.capturePoint()).toEqual({ status: "ignored" });
  });

  it("ignores readings while the app is in the background", async () => {
    const { session, dependencies } = await startSessionWithFrame(STABLE_FRAME);
    await advanceTime(1000);
    dependencies.appState.setForeground(false);
    await advanceTime(2000);

    expect(await session.capturePoint()).toEqual({ status: "ignored" });
  });

  it.each([
    [9, "ignored"],
    [10, "captured"],
  ])(
    "with no stability flag and %d readings in this step, is %s",
    async (readingCount, status) => {
      const { session } = await startSessionWithFrame('{"ph":7,"mv":[2,400]}');
      await advanceTime(readingCount * 1000);

      expect(await waitForOutcome(session.capturePoint())).toEqual({ status });
    },
  );

  it.each([
    '{"ph":-19,"st":[1,1,1],"mv":[1500,400]}',
    '{"ph":-19,"mv":[1500,400]}',
    '{"ph":null,"mv":[1500,400]}',
  ])("accepts the uncalibrated probe in %s", async (frame) => {
    const { session } = await startSessionWithFrame(frame);

    expect(await captureNextPoint(session)).toEqual({ status: "captured" });
  });

  it("sends one cal_point for two calls at once", async () => {
    const { session, module } = await startSessionWithFrame(STABLE_FRAME);
    await advanceTime(1000);

    await waitForOutcome(
      Promise.all([session.capturePoint(), session.capturePoint()]),
    );

    expect(getCalibrationCommandNames(module)).toEqual([
      "cal_start",
      "cal_point",
    ]);
  });

  it("stays on the point when cal_point gets no ack", async () => {
    const { session, module } = await startSessionWithFrame(STABLE_FRAME);
    await advanceTime(1000);
    module.setAckMode("silent");

    await waitForOutcome(session.capturePoint(), TIMEOUT_DURATION_MS);

    expect(session.store.getState()).toMatchObject({
      phase: "measuring",
      record: { points: [] },
    });
  });

  it("does not let a confirmation send a point from the previous solution", async () => {
    const { session, module } = await startSession();
    await captureNextPoint(session);
    module.probes.moveProbe("ph", 7);
    await captureNextPoint(session);

    expect(await session.capturePoint(true)).toMatchObject({
      problem: { kind: "sameSolution" },
    });
    expect(getCalibrationCommandNames(module)).toEqual([
      "cal_start",
      "cal_point",
    ]);
  });
});

describe("committing", () => {
  it("makes a drifted probe read true", async () => {
    const { session, module, services } = await startReview();
    module.probes.miscalibrateProbe("ph");

    await waitForOutcome(session.commitCalibration(), SETTLING_DURATION_MS);

    expect(services.liveReadings.store.getState().reading?.ph).toBeCloseTo(
      6.12,
      1,
    );
  });

  it("sends no cal_cancel after a success, also after a restart", async () => {
    const context = await startReview();
    await waitForOutcome(context.session.commitCalibration());

    context.calibration.closeSession();
    await restartServices(context);

    expect(getCalibrationCommandNames(context.module)).not.toContain(
      "cal_cancel",
    );
  });

  it("keeps unconfirmed through a late ack, a close and a restart", async () => {
    const context = await startReview();
    context.module.acks.delayMs = 4000;
    await waitForOutcome(context.session.commitCalibration(), 5000);

    context.calibration.closeSession();
    await restartServices(context);

    expect(await getStoredStatuses(context)).toEqual(["unconfirmed"]);
  });

  it.each([
    ["the link drops", ({ module }: ConnectedModule) => module.dropLink()],
    ["the app is killed", ({ app }: ConnectedModule) => app.dispose()],
  ])("stores unconfirmed when %s before the ack", async (_, interrupt) => {
    const context = await startReview();
    context.module.acks.delayMs = 1000;
    void context.session.commitCalibration();
    await advanceTime(ACK_DURATION_MS);

    interrupt(context);
    await advanceTime(TIMEOUT_DURATION_MS);

    expect(await getStoredStatuses(context)).toEqual(["unconfirmed"]);
  });

  it("stores ok when the wizard closes before the ack arrives", async () => {
    const context = await startReview();
    context.module.acks.delayMs = 1000;
    void context.session.commitCalibration();
    await advanceTime(ACK_DURATION_MS);

    context.calibration.closeSession();
    await advanceTime(TIMEOUT_DURATION_MS);

    expect(await getStoredStatuses(context)).toEqual(["ok"]);
  });

  it("does not repeat a rejected commit on a later connection", async () => {
    const context = await startReview();
    context.module.acks.rejectNextCommand("cal_commit", "bad_points");
    await waitForOutcome(context.session.commitCalibration());
    context.module.dropLink();
    await advanceTime(RECONNECT_DURATION_MS);

    await waitForOutcome(context.session.commitCalibration());

    expect(await getStoredStatuses(context)).toEqual(["failed"]);
  });
});

describe("the calibrated probe's readings", () => {
  it("stay excluded after a restart", async () => {
    const context = await startSession();
    context.calibration.closeSession();
    await advanceTime(ACK_DURATION_MS);

    const { liveReadings } = await restartServices(context);

    expect(liveReadings.store.getState().reservoirReading).toMatchObject({
      ph: null,
      ecMsCm: 1.84,
    });
  });

  it("count again once the probe is returned, also after a restart", async () => {
    const context = await startSession();
    context.calibration.closeSession();
    context.calibration.markProbeReturned("ph");
    await advanceTime(SETTLING_DURATION_MS);

    const { liveReadings } = await restartServices(context);

    expect(liveReadings.store.getState().reservoirReading?.ph).toBeCloseTo(
      6.12,
      1,
    );
  });
});
