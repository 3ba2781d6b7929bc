import { installFakeTimers } from "@test/support/fake-timers";
import { listCommands } from "@test/support/module-commands";
import { startConnectedModule } from "@test/support/start-services";

installFakeTimers();

async function startRelays() {
  const { module, services } = await startConnectedModule();
  const { link, relays } = services;
  return {
    module,
    link,
    relays,
    isFirstOn: () => relays.store.getState().channels[0].lastKnownOn,
  };
}

it("prefers the state in the ack to the requested one", async () => {
  const { module, relays, isFirstOn } = await startRelays();
  module.setAckMode("silent");
  const switching = relays.switchRelay(0, true);
  const [{ id }] = listCommands(module, "relay");

  module.sendRawAck(JSON.stringify({ id, ok: true, on: false }));
  await switching;

  expect(isFirstOn()).toBe(false);
});

it("ignores an info that was requested before an acknowledged command", async () => {
  const { module, link, relays, isFirstOn } = await startRelays();
  module.acks.delayMs = 1000;
  void link.refreshInfo();
  module.acks.delayMs = 20;

  void relays.switchRelay(0, true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(isFirstOn()).toBe(true);
});

it("takes the state from info when only the ack was lost", async () => {
  const { module, relays, isFirstOn } = await startRelays();
  module.acks.dropNextAcks(1, "relay");

  void relays.switchRelay(0, true);
  await jest.advanceTimersByTimeAsync(3100);

  expect(isFirstOn()).toBe(true);
});

it("sends nothing for a second tap while the first is pending", async () => {
  const { module, relays } = await startRelays();

  void relays.switchRelay(0, true);
  void relays.switchRelay(0, false);
  await jest.advanceTimersByTimeAsync(100);

  expect(listCommands(module, "relay")).toHaveLength(1);
});
