import { CALIBRATION_TABLES } from "./calibration-tables";
import { DOSING_TABLES } from "./dosing-tables";
import { FIRMWARE_TABLES } from "./firmware-tables";
import { JOURNAL_TABLES } from "./journal-tables";
import { MODULE_TABLES } from "./module-tables";
import { READING_TABLES } from "./reading-tables";

/** Times are epoch milliseconds, and values are in pH, mS/cm and °C. */
export const INITIAL_SCHEMA = [
  MODULE_TABLES,
  READING_TABLES,
  DOSING_TABLES,
  CALIBRATION_TABLES,
  FIRMWARE_TABLES,
  JOURNAL_TABLES,
].join("\n");
