/** Noon, local time, so that a test that advances a few hours stays on one day. */
export const TEST_START_TIME = new Date(2027, 0, 10, 12).getTime();

/** Call at the top of a test file. Fakes the timers, `Date` and `performance` for each test. */
export function installFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: TEST_START_TIME,
      doNotFake: ["nextTick", "queueMicrotask"],
    });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}
