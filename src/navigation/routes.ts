import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Pump } from "@/domain/dosing/dose-event";
import type { Sensor } from "@/domain/readings/sensor";

type ModuleParams = { hardwareId: string };

export type ModuleTabParams = {
  Dashboard: undefined;
  Dosing: undefined;
  Relays: undefined;
  Journal: undefined;
};

export type ModuleStackParams = {
  ModuleTabs: ModuleParams & Partial<NavigatorScreenParams<ModuleTabParams>>;
  ReadingDetail: ModuleParams & { sensor: Sensor };
  DoseLog: ModuleParams;
  PumpFlow: ModuleParams & { pump: Pump };
  JournalEntry: ModuleParams & { entryId?: string };
  Export: ModuleParams;
  Calibrate: ModuleParams;
  CalibrationWizard: ModuleParams & { probe: "ph" | "ec" };
  CalibrationDetail: ModuleParams & { calibrationId: string };
  Firmware: ModuleParams;
  ModuleSettings: ModuleParams;
  ModuleTargets: ModuleParams;
  CropPicker: ModuleParams;
};

export type RootStackParams = ModuleStackParams & {
  Onboarding: undefined;
  Devices: undefined;
  AddModule: undefined;
  Settings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
