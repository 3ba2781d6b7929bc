export const dosing = {
  pump: { phUp: "pH Up", phDown: "pH Down", nutrient: "Nutrient" },
  seconds: "{{seconds}}\u00a0s",
  millilitres: "{{volume}} mL",
  dose: "Dose",
  dosePump: "Dose {{pump}}",
  shorter: "Shorter {{pump}} dose",
  longer: "Longer {{pump}} dose",
  lastDose: "Last dose {{age}}",
  lastDoseUnconfirmed: "Last dose {{age}}, not confirmed",
  noDoses: "No doses yet",
  notStored:
    "Nothing was dosed, because the Dose log couldn't be saved. Free up some space on your phone and try again.",
  paused: "You can dose again when that is finished.",
  stop: "Stop",
  stopPump: "Stop {{pump}} on {{module}}",
  run: {
    title: "{{pump}} · {{phase}}",
    phase: {
      starting: "Starting",
      running: "Running",
      unconfirmed: "May be running",
      stopping: "Stopping",
    },
    secondsLeft: "s left of {{total}}",
    shortSecondsLeft: "{{seconds}}\u00a0s\u00a0left",
    progress: "Dose progress",
    explanation: {
      starting: "Waiting for the module to confirm.",
      unconfirmed: "The module has gone quiet. Count this dose as given.",
      stopping: "Waiting for the module to confirm that the pump is off.",
    },
  },
  alert: {
    title: "{{module}}: {{pump}} may not have stopped",
    body: "Unplug the pump if it is still running.",
    resolvedTitle: "{{module}}: {{pump}} is off now",
    resolvedBody:
      "It may have run too long. Let it mix and check the reading before you dose again.",
  },
  mixing: {
    own: "Mixing · {{time}} to go",
    other: "{{pump}} is mixing · {{time}}",
    byHand: "Hand adjustment is mixing · {{time}}",
    progress: "Mixing progress",
    comeBack:
      "Stay here, or come back by {{time}}, to have this dose measured.",
    awaitingReading:
      "Mixed. A stable reading by {{time}} will measure this dose.",
  },
  shortcut: { mixing: "Mixing {{time}}", lastDose: "Last {{age}}" },
  suggestion: {
    dose: "Try {{seconds}} s of {{pump}}",
    expected_one: "About {{value}}, going by your last measured dose.",
    expected_other: "About {{value}}, going by your last {{count}} doses.",
    testDose: "Try a {{seconds}} s test dose of {{pump}}",
    testDoseBody: "Its effect shows how much you need.",
    dilute: "Dilute your {{pump}}",
    diluteBody:
      "Even 1 s would go past your target. Dilute it, then choose New bottle or volume in this module's settings.",
    settling: "The reading is settling",
    settlingBody: "A suggestion follows once it is stable.",
    addWater: "Add water",
    addWaterBody: "EC is high. Top up a little at a time.",
    use: "Use",
    applied: "{{pump}} is set to {{seconds}} s. Tap Dose when you're ready.",
  },
  confirm: {
    title: "Dose {{pump}}?",
    titleAgain: "Dose {{pump}} again?",
    wait: "Wait",
    doseAnyway: "Dose {{seconds}} s anyway",
    dose: "Dose {{seconds}} s",
    clear: "Nothing to wait for now",
    clearDetail: "{{module}} is ready for this dose",
    position: { above: "above", below: "below" },
    mixing: {
      title: "The last dose is still mixing",
      titleOtherPump: "{{pump}} is still mixing",
      titleByHand: "Your hand adjustment is still mixing",
      detail: "{{seconds}} s, {{age}} · {{time}} to go",
      detailByHand: "Added {{age}} · {{time}} to go",
      advice:
        "The reading may not show it yet. Another dose now could take {{module}} {{position}} its target.",
    },
    wrongDirection: {
      title: "{{sensor}} is already {{position}} target",
      detail: "Now {{value}} · target {{band}}",
      advice: "{{pump}} would take {{module}} further from its target.",
    },
    noReading: {
      stale: "There is no live {{sensor}} reading",
      probeError: "The {{sensor}} probe reports an error",
      outOfReservoir: "The {{sensor}} probe isn't back from calibration",
      detail: "This dose can't be checked",
      advice: "Test {{module}} by hand first, or wait for a reading.",
    },
    lowEc: {
      title: "The probes may be out of the water",
      detail: "EC is under {{value}}",
      advice:
        "Check that they are plugged in and under water. On a fresh fill of {{module}}, a low EC is normal.",
    },
    dailyLimit: {
      title: "This passes the 24-hour limit",
      detail: "{{usedSec}} of {{limitSec}} s used",
      advice: "You can change the limit in the settings of {{module}}.",
    },
    noEffect: {
      title: "The last doses had no effect",
      detail: "{{seconds}} s barely moved {{sensor}}",
      advice:
        "Check {{module}} for an empty {{pump}} bottle or air in the line.",
    },
    overshoot: {
      title: "This may be too much",
      detail: "About {{value}} · target {{band}}",
      advice:
        "Going by your measured doses, it would take {{module}} {{position}} its target.",
    },
  },
  log: {
    title: "Dose log",
    day: "24 hours",
    week: "7 days",
    partialVolume: "{{volume}}+ mL",
    totalsLabel: "{{pump}}: {{day}} in 24 hours, {{week}} in 7 days",
    footnote: "A dose that wasn't confirmed counts in full.",
    partialFootnote:
      "+ means that some doses have no volume, as the flow wasn't known.",
  },
  settings: {
    title: "Dosing",
    mixingTime: "Mixing time",
    mixingTimeBody:
      "How long a dose takes to show in the reading. Until then, Tankside asks before another dose.",
    minutes: "{{minutes}} min",
    shorterMixing: "Shorter mixing time",
    longerMixing: "Longer mixing time",
    dailyLimits: "Daily limits",
    dailyLimitsBody:
      "Tankside asks before a pump runs longer than this in 24 hours.",
    lowerLimit: "Lower {{pump}} limit",
    raiseLimit: "Raise {{pump}} limit",
    pumpFlow: "Pump flow",
    pumpFlowBody:
      "Measure a pump once with a measuring cup to see its doses in millilitres.",
    measuredCount: "{{count}} measured",
    notMeasured: "Not measured",
    flowRate: "{{rate}} mL/min",
  },
  reset: {
    title: "New bottle or volume",
    body: "Either changes what a dose does. Reset a pump and it learns afresh. The Dose log is kept.",
    learned_one: "1 dose learned",
    learned_other: "{{count}} doses learned",
    nothingLearned: "Nothing learned yet",
    reset: "Reset",
    resetPump: "Reset {{pump}}",
    resetAll: "Reset all pumps",
    allDone: "All pumps will learn afresh.",
  },
  flow: {
    title: "{{pump}} flow",
    step: "Step {{step}} of {{total}}",
    prime: {
      title: "Fill the line",
      body: "Take the outlet out of the reservoir and hold it over a cup. Run the pump until liquid comes out with no bubbles.",
      next: "The line is full",
    },
    collect: {
      title: "Run into a measuring cup",
      body: "Hold the outlet over an empty measuring cup or syringe. A longer run gives a more exact result.",
      incomplete: "That run can't be used",
      incompleteBody:
        "It was under {{seconds}} s, or its end wasn't confirmed. Empty the cup and run it again.",
    },
    volume: {
      title: "How much came out?",
      body: "The pump ran for {{seconds}} s. Read the cup at eye level.",
      label: "Volume",
      unit: "mL",
      outOfRange: "For {{seconds}} s, enter between {{min}} and {{max}} mL.",
      runAgain: "Run it again",
    },
    run: "Run {{seconds}} s",
    caution: "Wear gloves and eye protection",
    cautionBody: "Concentrates can burn. These runs skip the dose safeguards.",
    savedBody:
      "{{pump}} doses now show in millilitres. Put the outlet back over the reservoir.",
  },
} as const;
