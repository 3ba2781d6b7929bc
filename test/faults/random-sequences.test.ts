import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { installFakeTimers } from "@test/support/fake-timers";
import fc from "fast-check";
import isEqual from "lodash/isEqual";
import { migrateDatabase } from "@/storage/migrations";
import { PROPERTY_OPTIONS } from "./support/property-options";
import { sequenceArbitrary } from "./support/sequence-actions";
import { SequenceRunner } from "./support/sequence-runner";

// The WebAssembly build of sql.js is several times faster, which a long run needs.
jest.mock("sql.js/dist/sql-asm-memory-growth.js", () =>
  require("sql.js/dist/sql-wasm.js"),
);

installFakeTimers();

const MAX_MS_PER_SEQUENCE = 1000;

/** The dose and relay commands that a module received and that no tap on that module explains. */
function findCommandsWithoutTap(module, taps) {
  const unusedTaps = [...taps];
  return module
    .getReceivedCommands()
    .filter(({ cmd }) => cmd === "dose" || cmd === "relay")
    .filter(({ id: _id, ...command }) => {
      const tapIndex = unusedTaps.findIndex((tap) => isEqual(tap, command));
      // Each tap explains one command, so a resent command is left over.
      if (tapIndex >= 0) unusedTaps.splice(tapIndex, 1);
      return tapIndex < 0;
    });
}

/** The pump runs with no log entry, or with one that counts less time than really ran. */
async function findUnloggedRuns(module, database) {
  const entries = await database.getAllAsync(
    `SELECT command_id AS id, iif(result = 'failed', requested_sec, actual_sec) AS countedSec
     FROM doses WHERE module_id = ?`,
    [module.hardwareId],
  );
  const roundingSec = 0.55;
  return module
    .getPumpRuns()
    .filter(
      (run) =>
        !entries.some(
          ({ id, countedSec }) =>
            id === run.id && countedSec + roundingSec >= (run.actualSec ?? 0),
        ),
    );
}

it(
  "keeps every safety property over random sequences of taps and faults on two modules",
  async () => {
    const dependencies = createTestDependencies();
    const { database } = dependencies;
    await migrateDatabase(database);
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const runner = new SequenceRunner(dependencies);
      await runner.runSequence(steps);

      for (const [index, module] of runner.modules.entries()) {
        expect({
          commandsWithoutTap: findCommandsWithoutTap(
            module,
            runner.taps[index],
          ),
          unloggedRuns: await findUnloggedRuns(module, database),
          unreportedRelayStates: runner.relayMonitors[index].unreportedStates,
          overdueSpinners: runner.spinnerMonitor.overdueSpinners,
        }).toEqual({
          commandsWithoutTap: [],
          unloggedRuns: [],
          unreportedRelayStates: [],
          overdueSpinners: [],
        });
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  PROPERTY_OPTIONS.numRuns * MAX_MS_PER_SEQUENCE,
);
