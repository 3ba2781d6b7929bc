export type ConnectionState =
  | "idle"
  | "connecting"
  /** Subscribed, with `info` read. Only this state enables commands. */
  | "connected"
  /** The link dropped, and the first reconnect attempt is scheduled. */
  | "lost"
  | "reconnecting"
  | "disconnected";

/** A condition of the phone that prevents every scan and connection. */
export type BluetoothProblem =
  "permissionDenied" | "permissionBlocked" | "bluetoothOff" | "unsupported";

export type ConnectionFailure =
  | BluetoothProblem
  | "unreachable"
  | "unknownDevice"
  | "mtuTooSmall"
  | "infoUnanswered"
  /** Another module answers at the saved BLE id. */
  | "wrongModule";

export type ConnectionStatus = {
  state: ConnectionState;
  /** Why the state is `disconnected`; null after a deliberate disconnect. */
  failure: ConnectionFailure | null;
};
