import type { FakeModule } from "@test/fakes/module/fake-module";
import type { Reading } from "@/domain/readings/reading";
import type { TargetBands } from "@/domain/readings/target-band";
import {
  type DemoContext,
  getPastTime,
  HERB_SHELF_LAST_SEEN_HOURS,
  HISTORY_HOURS,
} from "./demo-context";
import type { TableRow } from "./insert-sql";

export function createModuleRows(context: DemoContext): TableRow[] {
  function createRow(
    module: FakeModule,
    nickname: string,
    lastSeenHours: number,
    targetBands: Partial<TargetBands> = {},
  ): TableRow {
    const lastReading: Reading = {
      takenAt: getPastTime(context, lastSeenHours),
      ...module.reservoir.getValues(),
      phStable: true,
      ecStable: true,
      tempStable: true,
      phMv: null,
      ecMv: null,
    };
    return {
      hardware_id: module.hardwareId,
      ble_device_id: module.bleDeviceId,
      nickname,
      firmware_version: module.firmwareVersion,
      relay_count: module.getRelayStates().length,
      last_seen_at: lastReading.takenAt,
      created_at: getPastTime(context, HISTORY_HOURS),
      target_bands_json: JSON.stringify(targetBands),
      last_reading_json: JSON.stringify(lastReading),
    };
  }

  return [
    createRow(context.tent, "Tent A", 1 / 60),
    createRow(context.tomatoes, "Tomatoes", 3, { ec: { min: 2, max: 4 } }),
    createRow(context.herbShelf, "Herb shelf", HERB_SHELF_LAST_SEEN_HOURS),
  ];
}
