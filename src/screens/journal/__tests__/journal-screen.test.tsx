import type { TestDependencies } from "@test/fakes/create-test-dependencies";
import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderDashboard,
} from "@test/support/render-app";
import { TimelineSeeder } from "@test/support/seed-timeline";
import { fireEvent, screen } from "@testing-library/react-native";
import { MS_PER_DAY } from "@/domain/common/time";
import { seedReadings } from "../../../../bench/support/seed-history";

installFakeTimers();

async function renderJournal(
  seedRows?: (seeder: TimelineSeeder) => Promise<void>,
) {
  const module = new FakeModule();
  const { dependencies } = await renderDashboard({
    module,
    prepareData: ({ database }) =>
      seedRows?.(new TimelineSeeder(database, module.hardwareId)),
  });
  await openTab("Journal");
  return { dependencies, module };
}

const seedOneNote = (seeder: TimelineSeeder) => seeder.insertNotes(1);

function listEntries({ database }: TestDependencies) {
  return database.getAllAsync("SELECT * FROM journal_entries");
}

describe("timeline", () => {
  it("shows an empty state when nothing is recorded", async () => {
    await renderJournal();

    expect(screen.getByText("Nothing here yet")).toBeVisible();
  });

  it("groups items under their day", async () => {
    await renderJournal(async (seeder) => {
      await seeder.insertDose();
      await seeder.insertNotes(2, MS_PER_DAY);
    });

    const headings = screen.getAllByText(/^(Today|Yesterday|Friday.*8.*)$/);

    expect(headings).toHaveLength(3);
  });

  it("hides other items under the Doses filter", async () => {
    await renderJournal(async (seeder) => {
      await seeder.insertDose();
      await seeder.insertNotes(1);
    });

    await pressControl("radio", "Doses");

    expect(screen.getByText("pH Down · 4 s")).toBeVisible();
    expect(screen.queryByText("Note 1")).toBeNull();
  });

  it("lists the items on Retry after a failed read", async () => {
    const { dependencies } = await renderJournal(seedOneNote);
    jest
      .spyOn(dependencies.database, "getAllAsync")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await pressControl("radio", "Notes");
    expect(screen.getByText("Couldn't load this list")).toBeVisible();

    await pressButton("Retry");

    expect(screen.getByText("Note 1")).toBeVisible();
  });

  it("opens a calibration's detail from its row", async () => {
    await renderJournal((seeder) =>
      seeder.insertCalibration({ status: "cancelled" }),
    );

    await pressButton(/pH calibration/);

    expect(
      screen.getByText("The module kept its old calibration."),
    ).toBeVisible();
  });

  it("shows a dose as running until the module confirms its end", async () => {
    await renderJournal();
    await openTab("Dosing");
    await pressButton(/^Dose pH Up/);
    await openTab("Journal");
    expect(screen.getByText("Running")).toBeVisible();

    await advanceTimers(8000);

    expect(screen.getByText("Done")).toBeVisible();
  });
});

describe("entries", () => {
  it("lists a saved top-up with its volume", async () => {
    await renderJournal();
    await pressButton("Add entry");
    await pressControl("radio", "Top-up");
    enterText("Volume (optional)", " 4,5 ");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: /Topped up/ })).toHaveTextContent(
      /4\.5 L/,
    );
  });

  it.each([
    ["  ", "Write a few words first."],
    ["x".repeat(2001), "Use 2000 characters or fewer. This has 2001."],
  ])("rejects invalid note %#", async (note, expectedMessage) => {
    const { dependencies } = await renderJournal();
    await pressButton("Add entry");
    enterText("Your note", note);

    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await listEntries(dependencies)).toEqual([]);
  });

  it("replaces the text of an edited entry", async () => {
    await renderJournal(seedOneNote);
    await pressButton(/Note 1/);
    enterText("Your note", "Roots look white");

    await pressButton("Save");

    expect(screen.getByText("Roots look white")).toBeVisible();
    expect(screen.queryByText("Note 1")).toBeNull();
  });

  it("opens an entry on Retry after a failed read", async () => {
    const { dependencies } = await renderJournal(seedOneNote);
    jest
      .spyOn(dependencies.database, "getAllAsync")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await pressButton(/Note 1/);
    expect(screen.getByText("Couldn't open this entry")).toBeVisible();

    await pressButton("Retry");

    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Note 1");
  });

  it("moves an entry to the previous day", async () => {
    await renderJournal(seedOneNote);
    await pressButton(/Note 1/);
    await pressButton(/When/);
    await pressButton("A day earlier");
    await pressButton("Done");

    await pressButton("Save");

    expect(screen.getByText("Yesterday")).toBeVisible();
  });

  it("offers no time later than the present", async () => {
    await renderJournal();
    await pressButton("Add entry");

    await pressButton(/When/);

    expect(screen.getByRole("button", { name: "A day later" })).toBeDisabled();
  });

  it("deletes an entry after confirmation", async () => {
    await renderJournal(seedOneNote);
    await pressButton(/Note 1/);
    await pressButton("Delete entry");

    await pressButton("Delete");

    expect(screen.getByText("Nothing here yet")).toBeVisible();
  });

  it("offers to reset dose learning after a reservoir change", async () => {
    await renderJournal();
    await pressButton("Add entry");
    await pressControl("radio", "Reservoir change");
    await pressButton("Save");
    expect(screen.getByText("New bottle or volume")).toBeVisible();

    await pressButton("Done");

    expect(screen.getByText("Reservoir changed")).toBeVisible();
  });

  it("keeps typed text when leaving is declined", async () => {
    await renderJournal();
    await pressButton("Add entry");
    enterText("Your note", "Draft");
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Draft");
  });

  it("returns to the Journal when typed text is discarded", async () => {
    await renderJournal();
    await pressButton("Add entry");
    enterText("Your note", "Draft");
    await pressButton("Close");

    await pressButton("Discard");

    expect(screen.getByText("Nothing here yet")).toBeVisible();
  });

  it("keeps typed text when the write fails", async () => {
    const { dependencies } = await renderJournal();
    await pressButton("Add entry");
    enterText("Your note", "Draft");
    dependencies.database.isDiskFull = true;

    await pressButton("Save");

    expect(screen.getByText(/^Couldn't save\. Free up/)).toBeVisible();
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Draft");
  });
});

describe("export", () => {
  /** Starts an export of several batches, and stops the clock after the first. */
  async function startLongExport() {
    const { dependencies, module } = await renderJournal();
    const endMs = Date.now() - MS_PER_DAY;
    await seedReadings(dependencies.database, module.hardwareId, 2000, endMs);
    await pressButton("Export data");
    const button = screen.getByRole("button", { name: "Export CSV" });
    await applyChange(() => fireEvent.press(button));
    return dependencies.exportFiles;
  }

  it("shares the Journal in a file named after the module", async () => {
    const { dependencies } = await renderJournal(seedOneNote);
    await pressButton("Export data");
    await pressControl("radio", /Journal/);

    await pressButton("Export CSV");

    expect(dependencies.exportFiles.getSharedFiles()).toMatchObject([
      { fileName: "Tent A Journal 2027-01-10.csv" },
    ]);
  });

  it("disables the export of an empty Journal", async () => {
    await renderJournal();
    await pressButton("Export data");

    await pressControl("radio", /Journal/);

    expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
  });

  it("shows progress during a long export", async () => {
    await startLongExport();

    expect(screen.getByText(/^500 of [\d,]+ rows$/)).toBeVisible();
  });

  it("cancels the export when the screen is left", async () => {
    const exportFiles = await startLongExport();

    await pressButton("Back");

    expect(exportFiles.files).toMatchObject([{ status: "discarded" }]);
  });

  it("reports a failed export", async () => {
    const { dependencies } = await renderJournal(seedOneNote);
    await pressButton("Export data");
    dependencies.exportFiles.isDiskFull = true;

    await pressButton("Export CSV");

    expect(screen.getByText("Couldn't export")).toBeVisible();
  });
});
