import { FakeDatabase } from "@test/fakes/fake-database";
import { migrateDatabase, NewerSchemaError } from "../migrations";

const CREATE_TABLE =
  "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept')";

it("applies only the migrations that are pending", async () => {
  const database = new FakeDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [
    CREATE_TABLE,
    "ALTER TABLE items ADD COLUMN size INTEGER",
  ]);

  expect(await database.getAllAsync("SELECT * FROM items")).toEqual([
    { name: "kept", size: null },
  ]);
});

it("rolls a failed migration back", async () => {
  const database = new FakeDatabase();

  await expect(
    migrateDatabase(database, [
      CREATE_TABLE,
      "DELETE FROM items; INSERT INTO missing VALUES (1)",
    ]),
  ).rejects.toThrow("no such table");

  expect(
    await database.getAllAsync("SELECT * FROM items, pragma_user_version"),
  ).toEqual([{ name: "kept", user_version: 1 }]);
});

it("refuses a database from a later release", async () => {
  const database = new FakeDatabase();
  await database.execAsync("PRAGMA user_version = 99");

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});

it("enforces foreign keys", async () => {
  const database = new FakeDatabase();
  await migrateDatabase(database);

  await expect(
    database.runAsync(
      "INSERT INTO readings (module_id, taken_at) VALUES ('missing', 0)",
    ),
  ).rejects.toThrow("FOREIGN KEY");
});

it("cascades a module's deletion to every table that has a module_id", async () => {
  const database = new FakeDatabase();
  await migrateDatabase(database);

  const tablesWithoutCascade = await database.getAllAsync(`
    SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = 'module_id' AND NOT EXISTS (
      SELECT 1 FROM pragma_foreign_key_list(tables.name) WHERE on_delete = 'CASCADE'
    )`);

  expect(tablesWithoutCascade).toEqual([]);
});
