import type { FakeModule } from "@test/fakes/module/fake-module";
import type { ReceivedCommand } from "@test/fakes/module/firmware-messages";

/** The commands named `cmd` that reached `module`, oldest first. */
export function listCommands(
  module: FakeModule,
  cmd: string,
): ReceivedCommand[] {
  return module.getReceivedCommands().filter((command) => command.cmd === cmd);
}
