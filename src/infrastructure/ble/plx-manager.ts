import type { BleManager } from "react-native-ble-plx";

/** The methods of react-native-ble-plx's `BleManager` that the adapter calls. */
export type PlxManager = Pick<
  BleManager,
  | "onStateChange"
  | "startDeviceScan"
  | "stopDeviceScan"
  | "connectToDevice"
  | "cancelDeviceConnection"
  | "onDeviceDisconnected"
  | "discoverAllServicesAndCharacteristicsForDevice"
  | "requestMTUForDevice"
  | "requestConnectionPriorityForDevice"
  | "monitorCharacteristicForDevice"
  | "writeCharacteristicWithResponseForDevice"
  | "writeCharacteristicWithoutResponseForDevice"
>;
