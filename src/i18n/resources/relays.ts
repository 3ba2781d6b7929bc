export const relays = {
  defaultLabel: "Relay {{number}}",
  status: {
    on: "On",
    off: "Off",
    switchingOn: "Switching on…",
    switchingOff: "Switching off…",
    lastKnownOn: "Last known: on",
    lastKnownOff: "Last known: off",
  },
  rename: "Rename {{label}}",
  renameTitle: "Name relay {{number}}",
  labelField: "Label",
  labelPlaceholder: "Water pump",
  labelHint: "Leave it empty to use the relay's number.",
  footnote:
    "Switches show what the module confirms. Closing the app does not switch relays off.",
  emptyTitle: "No relays",
  emptyBody: "This module reports no relay outputs.",
  summary: "{{onCount}} of {{relayCount}} on",
  summaryNone: "None",
  summaryNotConnected: "Not connected",
} as const;
