export const connection = {
  state: {
    idle: "Connecting…",
    connecting: "Connecting…",
    connected: "Connected",
    lost: "Reconnecting…",
    reconnecting: "Reconnecting…",
    disconnected: "Disconnected",
  },
  reconnect: "Reconnect",
  failure: {
    permissionDenied: {
      title: "Bluetooth access is needed",
      body: "Tankside can only find and talk to your module over Bluetooth.",
    },
    permissionBlocked: {
      title: "Bluetooth access is needed",
      body: "Your phone won't ask again. Open its settings and allow Bluetooth or Nearby devices for Tankside.",
    },
    bluetoothOff: {
      title: "Bluetooth is off",
      body: "Turn it on to reach your module.",
    },
    unsupported: {
      title: "This phone has no Bluetooth LE",
      body: "The module needs Bluetooth Low Energy. Use Tankside on a phone that has it.",
    },
    unreachable: {
      title: "Couldn't reach the module",
      body: "Check that it is powered on and close by, and that no other phone is connected to it.",
    },
    unknownDevice: {
      title: "Your phone needs to find this module again",
      body: "Tap Add module in Devices and pick it from the list. Its name and history are kept.",
    },
    mtuTooSmall: {
      title: "The Bluetooth link is too limited",
      body: "Commands could arrive cut short, so Tankside did not connect. Turn Bluetooth off and on, then try again.",
    },
    infoUnanswered: {
      title: "The module is not answering",
      body: "Switch it off and on, then try again.",
    },
    wrongModule: {
      title: "A different module answered",
      body: "Tap Add module in Devices and pick yours from the list. Its name and history are kept.",
    },
  },
  bluetoothOffInstructions:
    "To reach your module, open Settings on your phone, tap Bluetooth and switch it on.",
  turnOn: "Turn on",
  openSettings: "Open settings",
  allowBluetooth: "Allow Bluetooth",
  command: {
    timeout: "Module did not respond",
    notSent: "The module is not connected. Nothing was sent.",
    busy: "The module is busy. Try again in a moment.",
    rejected: "The module refused that. Try again, or switch it off and on.",
  },
  blocked: {
    notConnected: "The module is not connected",
    pumpBusy: "Pump busy",
    doseUnconfirmed: "The last dose may still be running",
    pumpAlert: "A pump may still be running",
    calibrating: "A probe is being calibrated",
    updating: "The firmware is being updated",
  },
} as const;
