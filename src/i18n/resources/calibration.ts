export const calibration = {
  title: "Calibrate",
  wizardTitle: "Calibrate {{probe}}",
  probeName: "{{probe}} probe",
  millivolts: "{{value}}\u00a0mV",
  percent: "{{value}}%",
  reference: { ph: "pH\u00a0{{value}}", ec: "{{value}}\u00a0mS/cm" },
  solution: { ph: "{{reference}} buffer", ec: "{{reference}} standard" },
  mode: { single: "Single-point", multi: "Multi-point" },
  status: {
    ok: "Calibrated",
    failed: "Failed",
    cancelled: "Cancelled",
    unconfirmed: "Not confirmed",
  },
  shortcut: {
    never: "pH and EC",
    calibrated: "{{probe}} {{age}}",
    due: "{{probe}} is due",
    bothDue: "Both are due",
    unconfirmed: "{{probe}} not confirmed",
  },
  summary: {
    never: "Not calibrated with this phone",
    calibrated: "Calibrated {{age}}",
    due: "Due · last {{age}}",
    unconfirmed: "Last calibration not confirmed",
    probeError: "Check the probe",
    ungraded: "Calibration",
    recalibrate: "Calibrate the probe",
    good: "Probe is healthy",
    clean: "Clean the probe",
    replace: "Replace the probe",
  },
  overview: {
    history: "{{probe}} history",
    showOlder: "Show older",
    footnote:
      "Probes drift. Calibrate each one every 30 days, and after cleaning or replacing it.",
    notConnected: "You can calibrate once the module is connected.",
    occupied: "You can calibrate once that has finished.",
  },
  probeReturn: {
    title: "The {{probe}} probe is out of the reservoir",
    body: "Rinse it and put it back. Until then it is not logged.",
    confirm: "Probe is back in the reservoir",
  },
  progress: {
    label: "Calibration progress",
    point: "{{nickname}} · Point\u00a0{{number}}\u00a0of\u00a0{{total}}",
  },
  setup: {
    modeLabel: "How many points",
    points: {
      one: { label: "One point", detail: "Quick, with no health check" },
      two: { label: "Two points", detail: "Recommended" },
      three: { label: "Three points", detail: "Adds pH 10.00, for high pH" },
    },
    suppliesLabel: "Have ready",
    rinseWater: "Clean water",
    rinseWaterDetail: "For rinsing, with a soft tissue",
    suppliesFootnote:
      "Pour a little of each into its own clean cup, and let it reach the temperature of your reservoir.",
    newProbe: "This is a new probe",
    newProbeDetail: "Its health is tracked from today",
    start: "Start",
  },
  referenceInput: {
    rowDetail: "Value on your bottle",
    rowLabel: "{{solution}}, change the value",
    title: "Value on your bottle",
    label: { ph: "Buffer pH", ec: "Standard EC" },
    hint: "From {{min}} to {{max}}.",
    outOfRange:
      "Enter a value from {{min}} to {{max}}. Anything else is a different solution.",
  },
  prepare: {
    title: "Move the probe to the {{solution}}",
    rinseTitle: "1. Rinse",
    rinseBody: "Swirl the tip in clean water and blot it dry. Don't rub it.",
    placeTitle: "2. Place",
    placeBody: "Stand it in the cup with the tip fully covered.",
    next: "The probe is in the cup",
  },
  measure: {
    title: "Keep the probe in the {{solution}}",
    body: "Stir gently, then wait for Stable.",
    voltage: "Probe voltage",
    unit: "mV",
    waiting: "Waiting",
    captured: "Captured at {{voltage}}",
    capture: "Capture",
    slowTitle: "Not settling?",
    slowBody:
      "Cover the tip fully, tap off any bubbles, and keep the cable still and away from pumps. If that doesn't help, check the probe's plug, clean the tip and use fresh solution.",
  },
  problem: {
    sameSolution: {
      title: "Still in the last solution?",
      body: "The probe reads {{voltage}}, almost the same as in the {{solution}}. Rinse it and move it to the next cup. If it is already there, check its plug and clean the tip.",
    },
    wrongBuffer: {
      title: "Wrong buffer?",
      body: "The probe reads {{voltage}}, but the {{solution}} should give about {{idealVoltage}}. Check the label on the bottle.",
    },
    repeat: "Rinse and capture again",
    override: "The buffer is right, use it",
  },
  review: {
    title: "Check and commit",
    body: "The module keeps its old calibration until you commit.",
    replaceTitle: "This calibration can't be trusted",
    replaceBody: "Readings could be wrong if you commit it.",
    commit: "Commit",
    commitAnyway: "Commit anyway",
    keepOld: "Keep the old calibration",
  },
  health: {
    title: "Probe health",
    grade: {
      good: "Good",
      clean: "Clean the probe",
      replace: "Replace the probe",
    },
    ungraded: "Not graded",
    slopeOfIdeal: "Slope {{percent}} of ideal",
    slopeOfBaseline: "Slope {{percent}} of its first calibration",
    offset: "Offset\u00a0{{voltage}}",
    lastTime: "Last time {{percent}}",
    nextDue: "Next due {{day}}",
    assumedTemperature:
      "The module sent no temperature, so this assumes room temperature.",
    advice: {
      clean:
        "Soak the tip in probe cleaning solution, rinse it and calibrate again.",
      replace:
        "Clean it and try once more with fresh solutions. If the result is the same, the probe is worn out.",
    },
    basis: {
      offsetOnly:
        "One point shows the offset, but not the slope. Use two points to check the probe fully.",
      singlePoint:
        "One point can't show how the probe is ageing. Use two points to check it.",
      noBaseline:
        "This probe has no earlier two-point calibration. Later ones are compared with the first.",
    },
  },
  result: {
    ok: {
      title: "{{probe}} probe calibrated",
      body: "Rinse the probe and put it back in your reservoir.",
    },
    rejected: {
      title: "The module refused the calibration",
      body: "Nothing was changed. Retry sends the same points again.",
    },
    failed: {
      title: "Calibration interrupted",
      body: "Nothing was changed on the module. Stay close to it and retry from the first point.",
    },
    unconfirmed: {
      title: "Module did not respond",
      body: "There is no way to tell which calibration it now uses. Retry from the first point before you trust this probe.",
    },
    startAgain: "Capture the points again",
    slope: "Slope",
    offset: "Offset",
    slopeValue: { ph: "{{value}} mV/pH", ec: "{{value}} mV per mS/cm" },
  },
  detail: {
    title: "{{probe}} calibration",
    explanation: {
      ok: "The module saved this calibration.",
      failed: "It did not finish. The module kept its old calibration.",
      cancelled: "The module kept its old calibration.",
      unconfirmed:
        "The module never answered, so there is no way to tell whether it saved this calibration.",
    },
    pointsLabel: "Captured points",
    date: "Date",
    mode: "Type",
    temperature: "Water",
    genericTitle: "Calibration",
    missingTitle: "Calibration not found",
    missingBody: "Go back and pick another one.",
  },
} as const;
