import { installFakeTimers } from "@test/support/fake-timers";
import { TimelineSeeder } from "@test/support/seed-timeline";
import { startConnectedModule } from "@test/support/start-services";
import type { TimelineCursor, TimelineFilter, TimelineItem } from "../timeline";

installFakeTimers();

async function startJournal() {
  const { app, dependencies, module } = await startConnectedModule();
  const moduleId = module.hardwareId;
  const loadPage = (
    filter: TimelineFilter = "all",
    cursor: TimelineCursor | null = null,
  ) => app.journal.loadPage({ moduleId, filter, cursor });
  const seeder = new TimelineSeeder(dependencies.database, moduleId);
  return { journal: app.journal, moduleId, loadPage, seeder };
}

it.each([
  ["all", ["calibrations", "journal_entries", "doses", "firmware_updates"]],
  ["doses", ["doses"]],
  ["probes", ["calibrations"]],
  ["notes", ["journal_entries"]],
] as const)("lists filter %s newest first", async (filter, expectedSources) => {
  const { seeder, loadPage } = await startJournal();
  await seeder.insertDose({ startedAt: Date.now() - 2000 });
  await seeder.insertCalibration();
  await seeder.insertFirmwareUpdate({ occurredAt: Date.now() - 3000 });
  await seeder.insertNotes(1, 1000);

  const { items } = await loadPage(filter);

  expect(items.map((item) => item.source)).toEqual(expectedSources);
});

it("pages through items of the same millisecond without a gap or a repeat", async () => {
  const { seeder, loadPage } = await startJournal();
  await seeder.insertCalibration();
  await seeder.insertNotes(120, 0);
  await seeder.insertDose();

  const items: TimelineItem[] = [];
  let cursor: TimelineCursor | null = null;
  do {
    const page = await loadPage("all", cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  expect(items).toHaveLength(122);
  expect(new Set(items.map((item) => item.id)).size).toBe(122);
});

it("omits the items of another module", async () => {
  const { seeder, journal } = await startJournal();
  await seeder.insertDose();

  const page = await journal.loadPage({
    moduleId: "other",
    filter: "all",
    cursor: null,
  });

  expect(page.items).toEqual([]);
});

it.each(["'); DROP TABLE doses; --", '{"a": [1]}', "007", 'a\n"b" \\ 🌱'])(
  "returns the note %j unchanged",
  async (note) => {
    const { journal, moduleId, loadPage } = await startJournal();
    const fields = { occurredAt: Date.now(), note, volumeMl: null };

    await journal.saveEntry(moduleId, { kind: "note", ...fields });

    expect((await loadPage()).items).toMatchObject([{ note }]);
  },
);

it("stores a future occurredAt as the present", async () => {
  const { journal, moduleId, loadPage } = await startJournal();
  const fields = { occurredAt: Date.now() + 1, note: "", volumeMl: null };

  await journal.saveEntry(moduleId, { kind: "topUp", ...fields });

  expect((await loadPage()).items).toMatchObject([{ occurredAt: Date.now() }]);
});
