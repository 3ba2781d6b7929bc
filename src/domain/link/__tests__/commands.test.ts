import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import { startConnectedModule } from "@test/support/start-services";

installFakeTimers();

const RELAY = { cmd: "relay", index: 0, on: true };
const DOSE = { cmd: "dose", pump: "phUp", sec: 5 };
const REFUSAL_WITHOUT_ID = '{"ok":false,"err":"busy"}';

async function startLink(ackMode = "normal") {
  const { module, services } = await startConnectedModule();
  module.setAckMode(ackMode);
  /** Returns an object whose `status` is "pending" until the command settles. */
  const trackCommand = (command, id) => {
    const result = { status: "pending" };
    services.link
      .sendCommand(command, id)
      .then((outcome) => Object.assign(result, outcome));
    return result;
  };
  return { module, link: services.link, trackCommand };
}

describe("outcomes", () => {
  it.each([
    ["normal", { status: "acknowledged" }],
    ["busy", { status: "rejected", err: "busy" }],
  ])("in ack mode %s returns %j", async (ackMode, expected) => {
    const { trackCommand } = await startLink(ackMode);

    const result = trackCommand(RELAY);
    await jest.advanceTimersByTimeAsync(100);

    expect(result).toMatchObject(expected);
  });

  it.each([
    [2999, "pending"],
    [3000, "timeout"],
  ])("after %i ms with no ack is %s", async (elapsedMs, expected) => {
    const { trackCommand } = await startLink("silent");

    const result = trackCommand(RELAY);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(result.status).toBe(expected);
  });

  it("returns timeout when the link drops after the write", async () => {
    const { module, trackCommand } = await startLink("silent");
    const result = trackCommand(RELAY);

    module.dropLink();
    await jest.advanceTimersByTimeAsync(0);

    expect(result.status).toBe("timeout");
  });

  it("returns notSent while disconnected", async () => {
    const { link } = await startLink();
    await link.disconnectModule();

    expect(await link.sendCommand(RELAY)).toEqual({ status: "notSent" });
  });
});

describe("the write queue", () => {
  it("writes stop without waiting for another command's ack", async () => {
    const { module, trackCommand } = await startLink("silent");

    trackCommand(RELAY);
    trackCommand({ cmd: "stop" });
    await jest.advanceTimersByTimeAsync(50);

    expect(listCommands(module, "stop")).toHaveLength(1);
  });

  it("returns notSent for a command still unwritten at its deadline", async () => {
    const { module, trackCommand } = await startLink();
    module.setPowerState("off", 5000);

    trackCommand(RELAY);
    const queuedDose = trackCommand(DOSE);
    await jest.advanceTimersByTimeAsync(3000);

    expect(queuedDose.status).toBe("notSent");
  });

  it("never writes a command that was queued at a disconnect", async () => {
    const { module, trackCommand } = await startLink();
    trackCommand(RELAY);
    trackCommand(DOSE);

    module.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listCommands(module, "dose")).toEqual([]);
  });

  it("treats a write that never completes as a lost link", async () => {
    const { module, link, trackCommand } = await startLink();
    module.setPowerState("off", 60_000);

    trackCommand(RELAY);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(link.store.getState().state).toBe("lost");
  });

  it("gives each command a distinct id of at most 16 characters", async () => {
    const { module, trackCommand } = await startLink();

    for (let count = 0; count < 20; count += 1) trackCommand(RELAY);
    await jest.advanceTimersByTimeAsync(1000);

    const ids = listCommands(module, "relay").map(({ id }) => id);
    expect(new Set(ids.filter((id) => id.length <= 16)).size).toBe(20);
  });
});

describe("ack matching", () => {
  it.each([
    ["an unknown id", '{"id":"other","ok":true}'],
    ["no id and ok true", '{"ok":true}'],
    ["no ok field", '{"id":"pending"}'],
    ["invalid JSON", '{"id":"pending","ok":tr'],
  ])("ignores an ack with %s", async (_description, ack) => {
    const { module, trackCommand } = await startLink("silent");
    const result = trackCommand(RELAY, "pending");

    module.sendRawAck(ack);
    await jest.advanceTimersByTimeAsync(100);

    expect(result.status).toBe("pending");
  });

  it.each([
    ["duplicate", "normal"],
    ["late", "silent"],
  ])(
    "does not settle the next command with a %s ack",
    async (_description, ackMode) => {
      const { module, trackCommand } = await startLink(ackMode);
      trackCommand(RELAY, "first");
      await jest.advanceTimersByTimeAsync(3100);
      module.setAckMode("silent");
      const next = trackCommand(DOSE, "second");

      module.sendRawAck('{"id":"first","ok":true}');
      await jest.advanceTimersByTimeAsync(100);

      expect(next.status).toBe("pending");
    },
  );

  it("settles the only pending command other than info with a refusal that has no id", async () => {
    const { module, link, trackCommand } = await startLink("silent");
    void link.refreshInfo();
    const result = trackCommand(DOSE);
    await jest.advanceTimersByTimeAsync(100);

    module.sendRawAck(REFUSAL_WITHOUT_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(result).toEqual({ status: "rejected", err: "busy" });
  });

  it("settles neither of two pending commands with a refusal that has no id", async () => {
    const { module, trackCommand } = await startLink("silent");
    const results = [trackCommand(DOSE), trackCommand(RELAY)];
    await jest.advanceTimersByTimeAsync(100);

    module.sendRawAck(REFUSAL_WITHOUT_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(results.map(({ status }) => status)).toEqual(["pending", "pending"]);
  });

  it.each([
    ["timed out", () => jest.advanceTimersByTimeAsync(3000)],
    [
      "was refused without an id",
      (module) => module.sendRawAck(REFUSAL_WITHOUT_ID),
    ],
  ])(
    "ignores a refusal that has no id when another command just %s",
    async (_description, endCommand) => {
      const { module, trackCommand } = await startLink("silent");
      trackCommand(RELAY);
      await endCommand(module);
      const result = trackCommand(DOSE);
      await jest.advanceTimersByTimeAsync(100);

      module.sendRawAck(REFUSAL_WITHOUT_ID);
      await jest.advanceTimersByTimeAsync(0);

      expect(result.status).toBe("pending");
    },
  );
});

describe("reading info again", () => {
  it.each(["busy", "silent"])(
    "follows a command in ack mode %s",
    async (ackMode) => {
      const { module, trackCommand } = await startLink(ackMode);

      trackCommand(RELAY);
      await jest.advanceTimersByTimeAsync(20_000);

      expect(module.getReceivedCommands().map(({ cmd }) => cmd)).toEqual([
        "info",
        "relay",
        "info",
      ]);
    },
  );

  it("follows a late ack", async () => {
    const { module, trackCommand } = await startLink("silent");
    trackCommand(RELAY, "late");
    await jest.advanceTimersByTimeAsync(4000);
    const infoCount = listCommands(module, "info").length;

    module.sendRawAck('{"id":"late","ok":true}');
    await jest.advanceTimersByTimeAsync(100);

    expect(listCommands(module, "info")).toHaveLength(infoCount + 1);
  });
});
