import { FakeDatabase } from "../fake-database";

beforeEach(() => jest.useFakeTimers());

async function createDatabaseWithRow() {
  const database = new FakeDatabase();
  await database.execAsync("CREATE TABLE notes (text TEXT)");
  await database.runAsync("INSERT INTO notes VALUES (?)", ["21 °C"]);
  return database;
}

it("keeps its rows when it is opened again", async () => {
  const database = await createDatabaseWithRow();

  const reopened = await database.openDatabase();

  expect(await reopened.getAllAsync("SELECT * FROM notes", [])).toEqual([
    { text: "21 °C" },
  ]);
});

it("rejects a write while the disk is full", async () => {
  const database = await createDatabaseWithRow();
  database.isDiskFull = true;

  await expect(
    database.runAsync("INSERT INTO notes VALUES (?)", ["second"]),
  ).rejects.toThrow("disk is full");
});
