export const history = {
  title: "{{nickname}} · {{sensor}}",
  periodPicker: "Period",
  period: {
    "1h": { label: "1 h", name: "1 hour", span: "the last hour" },
    "24h": { label: "24 h", name: "24 hours", span: "the last 24 hours" },
    "7d": { label: "7 d", name: "7 days", span: "the last 7 days" },
    "30d": { label: "30 d", name: "30 days", span: "the last 30 days" },
    "90d": { label: "90 d", name: "90 days", span: "the last 90 days" },
  },
  change: {
    sinceVisit: "{{change}} since {{time}}",
    noneSinceVisit: "No change since {{time}}",
    rising: "Rising {{distance}}/h",
    falling: "Falling {{distance}}/h",
    steady: "Steady for an hour",
  },
  chart: {
    loading: "Loading history",
    target: "Target",
    now: "Now",
    gapNote: "Nothing is recorded while the app is closed",
    logOffNote: "The reading log is off in Settings",
    emptyTitle: "No readings in {{span}}",
    emptyBody:
      "Nothing is recorded while the app is closed. Connect to add a reading, or choose a longer period.",
    emptyBodyLongest:
      "Nothing is recorded while the app is closed. Connect to add a reading.",
    emptyBodyLogOff:
      "The reading log is off. Turn it on in Settings to keep a history.",
    failedTitle: "Couldn't load the history",
    failedBody: "Nothing was deleted. Try again.",
    summary:
      "{{sensor}} chart for {{span}}. From {{first}} to {{last}}. Lowest {{low}}, highest {{high}}. {{percent}}% of readings in target.",
    summaryDoses_one: "{{count}} dose.",
    summaryDoses_other: "{{count}} doses.",
  },
  readout: {
    range: "{{moment}} · {{low}}–{{high}}",
    dose: "{{pump}} {{seconds}} s, {{time}}",
    failedDose: "{{pump}} may have run, {{time}}",
    earlierDoses_one: "and {{count}} earlier dose",
    earlierDoses_other: "and {{count}} earlier doses",
  },
  statistics: {
    low: "Low",
    average: "Average",
    high: "High",
    inTarget: "In target",
    percent: "{{percent}}%",
  },
  targetSource: {
    default: "Your default range",
    crop: "From the crop preset",
    custom: "Your own range",
  },
  log: {
    label: "Reading log",
    toggle: "Save a reading every minute",
    keepFor: "Keep for",
    footnote: "Readings are saved while the app is open and connected.",
    footnoteOff:
      "New readings are not saved. Saved ones stay until they are too old to keep.",
    days_one: "{{count}} day",
    days_other: "{{count}} days",
  },
  retention: {
    title: "Keep readings for",
    body: "Older readings are deleted. Doses, calibrations and journal entries are kept.",
    presets: "Common periods",
    preset: "{{count}} d",
    fewerDays: "One day less",
    moreDays: "One day more",
  },
  purge: {
    title_one: "Delete {{count}} reading?",
    title_other: "Delete {{count, number}} readings?",
    readings_one: "{{count}} reading",
    readings_other: "{{count, number}} readings",
    shortenBody:
      "Everything saved before {{time}} will be deleted for good. To keep a copy, export it from the module's settings first.",
    noticeTitle: "Old readings are due to be deleted",
    noticeBody:
      "That is over half of a module's history, so nothing has been deleted yet.",
    review: "Review",
    heldBody:
      "Your phone says that today is {{date}}, which makes these older than {{retention}}. If that date is wrong, keep them and correct it in your phone's settings.",
    keep: "Keep readings",
    confirm: "Delete readings",
  },
} as const;
