import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import { ModuleLink } from "../module-link";

installFakeTimers();

function createLink({
  module = new FakeModule(),
  hardwareId = module.hardwareId,
} = {}) {
  const { bleCentral, createId } = createTestDependencies({
    modules: [module],
  });
  const link = new ModuleLink({
    bleCentral,
    createId,
    checkBluetooth: async () => null,
    bleDeviceId: module.bleDeviceId,
    hardwareId,
  });
  return { link, module, bleCentral };
}

async function connectLink(link, durationMs = 500) {
  void link.connectModule();
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe("connecting", () => {
  it("stays connecting until info is answered", async () => {
    const { link, module } = createLink();
    module.setAckMode("silent");

    await connectLink(link, 2000);

    expect(link.store.getState().state).toBe("connecting");
  });

  it("connects when the first ack is lost", async () => {
    const { link, module } = createLink();
    module.acks.dropNextAcks(1);

    await connectLink(link, 4000);

    expect(link.isConnected).toBe(true);
  });

  it("connects when two connects fail with a GATT error", async () => {
    const { link, bleCentral } = createLink();
    bleCentral.failNextConnects(2, "gattError");

    await connectLink(link, 1000);

    expect(link.isConnected).toBe(true);
  });

  it("fails with infoUnanswered and closes the connection when info is never answered", async () => {
    const { link, module } = createLink();
    module.setAckMode("silent");

    await connectLink(link, 10_000);

    expect(link.store.getState().failure).toBe("infoUnanswered");
    expect(module.isConnected).toBe(false);
  });

  it.each([23, 184])(
    "fails at MTU %i without writing a command",
    async (mtu) => {
      const { link, module } = createLink({ module: new FakeModule({ mtu }) });

      await connectLink(link);

      expect(link.store.getState().failure).toBe("mtuTooSmall");
      expect(module.getReceivedCommands()).toEqual([]);
      expect(module.malformedWriteCount).toBe(0);
    },
  );

  it("connects at MTU 185", async () => {
    const { link } = createLink({ module: new FakeModule({ mtu: 185 }) });

    await connectLink(link);

    expect(link.isConnected).toBe(true);
  });

  it("refuses a module with another hardwareId", async () => {
    const { link } = createLink({ hardwareId: "HC-OTHER" });

    await connectLink(link);

    expect(link.store.getState()).toEqual({
      state: "disconnected",
      failure: "wrongModule",
    });
  });

  it("makes one attempt when the module is out of range", async () => {
    const { link, module, bleCentral } = createLink();
    module.setPowerState("off");

    await connectLink(link, 60_000);

    expect(bleCentral.getConnectAttempts()).toHaveLength(1);
  });

  it("joins a running attempt instead of starting a second", async () => {
    const { link, bleCentral } = createLink();

    void link.connectModule();
    await connectLink(link);

    expect(bleCentral.getConnectAttempts()).toHaveLength(1);
  });
});

describe("a lost link", () => {
  it("retries 2, 4 and 8 s after each previous failure", async () => {
    const { link, module, bleCentral } = createLink();
    await connectLink(link);
    bleCentral.failNextConnects(3, "timeout");
    const lostAt = Date.now();

    module.dropLink();
    await jest.advanceTimersByTimeAsync(60_000);

    const failureMs = bleCentral.connectLatencyMs;
    const retries = bleCentral.getConnectAttempts().slice(1);
    expect(retries.map(({ startedAt }) => startedAt - lostAt)).toEqual([
      2000,
      6000 + failureMs,
      14_000 + 2 * failureMs,
    ]);
  });

  it("passes through lost and reconnecting to disconnected", async () => {
    const { link, module } = createLink();
    await connectLink(link);
    const states = [];
    link.onState((state) => states.push(state));

    module.setPowerState("off");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(states).toEqual(["lost", "reconnecting", "disconnected"]);
  });

  it("has three attempts again after a successful reconnect", async () => {
    const { link, module } = createLink();
    await connectLink(link);

    for (let dropCount = 0; dropCount < 5; dropCount += 1) {
      module.dropLink();
      await jest.advanceTimersByTimeAsync(2500);
    }

    expect(link.isConnected).toBe(true);
  });

  it("starts no retry after a deliberate disconnect", async () => {
    const { link, bleCentral } = createLink();
    await connectLink(link);

    await link.disconnectModule();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(bleCentral.getConnectAttempts()).toHaveLength(1);
  });

  it("refreshes the GATT table on the connect that follows an expected reboot", async () => {
    const { link, module, bleCentral } = createLink();
    await connectLink(link);

    link.setRebootExpected(true);
    module.dropLink();
    link.setRebootExpected(false);
    await connectLink(link);

    expect(bleCentral.getConnectAttempts().at(-1).refreshGatt).toBe(true);
  });
});

describe("returning to the foreground", () => {
  async function returnToForeground(link) {
    await connectLink(link);
    const backlogFlags = [];
    link.onReading(({ isBacklog }) => backlogFlags.push(isBacklog));
    link.handleAppStateChange(false);
    link.handleAppStateChange(true);
    return backlogFlags;
  }

  it("marks frames as backlog until info is answered", async () => {
    const { link, module } = createLink();
    const backlogFlags = await returnToForeground(link);

    module.sendFrameBurst(2);
    await jest.advanceTimersByTimeAsync(1000);

    expect(backlogFlags).toEqual([true, true, false]);
  });

  it("repeats info when its ack is lost", async () => {
    const { link, module } = createLink();
    await connectLink(link);
    module.acks.dropNextAcks(1);

    await returnToForeground(link).then(() =>
      jest.advanceTimersByTimeAsync(20_000),
    );

    expect(listCommands(module, "info")).toHaveLength(3);
  });
});
