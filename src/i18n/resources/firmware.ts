export const firmware = {
  title: "Firmware",
  shortcut: {
    installed: "Version {{version}}",
    available: "{{version}} available",
    unconfirmed: "Not confirmed",
  },
  installed: {
    label: "Installed",
    upToDate: "Up to date",
    updateAvailable: "Update available",
    checkedAt: "Checked for updates {{age}}",
    neverChecked: "Not checked for updates yet",
  },
  checking: "Checking for updates…",
  checkAgain: "Check again",
  checkFailed: {
    title: "Can't check for updates",
    body: "Try again when your phone is online. Readings, dosing and relays work as usual.",
    bodyDownloaded:
      "The update below is already on your phone, and installs without internet.",
  },
  unrecognizedVersion: {
    title: "This is not a standard version",
    body: "Tankside can't tell whether {{version}} is newer, so it won't install it.",
  },
  release: {
    newLabel: "New version",
    installedLabel: "In this version",
    version: "Version {{version}}",
    details: "{{date}} · {{size}} KB",
    noNotes: "The maker published no notes for this version.",
    download: "Download",
    downloadForLater: "Download for later",
    downloading: "Downloading… {{percent}}%",
    downloaded: "Downloaded. It installs without internet.",
  },
  update: "Update",
  restartWarning: "The module restarts, and its relays may switch.",
  downloadHint: "Download it here, then install it next to the module.",
  reconnectHint: "Go to the module to install it.",
  blockedHint: "{{reason}}. The update has to wait.",
  requirements:
    "Your phone needs {{percent}}% battery or a charger. Dosing pauses during the update. The module's settings, name, labels and history are kept.",
  progress: {
    title: "Updating {{name}}",
    versions: "{{fromVersion}} → {{toVersion}}",
    secondsLeft: "About {{count}} s left",
    minutesLeft: "About {{count}} min left",
    starting: "Starting…",
    verifying: "A moment…",
    restarting: "Up to 1 min left",
    warning: "Stay close to the module and keep your phone awake.",
  },
  stage: {
    download: "Download",
    verify: "Verify the file",
    transfer: "Send to the module",
    reboot: "Restart the module",
    reconnect: "Reconnect",
    confirm: "Confirm the version",
  },
  stageStatus: {
    done: "done",
    active: "in progress",
    failed: "failed",
    pending: "not started",
  },
  success: {
    title: "Firmware updated",
    body: "{{name}} is running version {{version}}. Check that its relays are set as you want them.",
    before: "Before",
    now: "Now",
  },
  moduleVersion: {
    known: "The module still has version {{version}}",
    unknown: "The module's version is not known yet",
  },
  batteryLow: {
    title: "Charge your phone first",
    body: "An update needs {{percent}}% battery, or a charger plugged in.",
  },
  blocked: {
    notConnected: "Move closer and check that it is powered on, then retry.",
    occupied: "Wait until that has finished, then retry.",
  },
  failure: {
    downloadFailed: {
      title: "The download did not finish",
      body: "Check your internet connection and your phone's free space, then try again.",
    },
    verificationFailed: {
      title: "The file is damaged",
      body: "It was deleted, and nothing was sent to the module. Try again to download a fresh copy.",
    },
    linkLost: {
      title: "The connection dropped",
      body: "Move closer to the module and retry. The update picks up where it stopped.",
    },
    transferStalled: {
      title: "The module stopped responding",
      body: "Move closer and retry. If it happens again, switch the module off and on.",
    },
    moduleBusy: {
      title: "The module is busy",
      body: "Wait for its pump or calibration to finish, then retry.",
    },
    moduleRefused: {
      title: "The module refused the update",
      body: "Retry to send it again. If it is refused again, contact the module's maker.",
    },
    notApplied: {
      title: "The update did not take",
      body: "The module did not start the new firmware. Check its relays, then retry.",
    },
    unconfirmed: {
      title: "The module has not come back",
      body: "It may still be installing, so leave it powered on. Retry to reconnect and read its version.",
    },
  },
} as const;
