import type { FakeModule } from "@test/fakes/module/fake-module";
import type { DemoContext } from "./demo-context";
import type { TableRow } from "./insert-sql";

function createRows(module: FakeModule, labels: string[]): TableRow[] {
  return module.getRelayStates().map((isOn, index) => ({
    module_id: module.hardwareId,
    channel_index: index,
    label: labels[index] ?? "",
    last_known_on: Number(isOn),
  }));
}

export function createRelayChannelRows({
  tent,
  tomatoes,
}: DemoContext): TableRow[] {
  return [
    ...createRows(tent, ["Circulation pump", "Top-up solenoid", "Air stone"]),
    ...createRows(tomatoes, ["Drip pump"]),
  ];
}
