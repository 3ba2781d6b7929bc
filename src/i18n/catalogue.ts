import { calibration } from "./resources/calibration";
import { common } from "./resources/common";
import { connection } from "./resources/connection";
import { dataExport } from "./resources/data-export";
import { dosing } from "./resources/dosing";
import { firmware } from "./resources/firmware";
import { history } from "./resources/history";
import { journal } from "./resources/journal";
import { modules } from "./resources/modules";
import { readings } from "./resources/readings";
import { relays } from "./resources/relays";
import { settings } from "./resources/settings";
import { startup } from "./resources/startup";

export const englishCatalogue = {
  calibration,
  common,
  connection,
  dataExport,
  dosing,
  firmware,
  history,
  journal,
  modules,
  readings,
  relays,
  settings,
  startup,
};

// An unknown key, or a missing interpolation value, is a type error.
declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}
