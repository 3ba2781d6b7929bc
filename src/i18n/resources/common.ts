export const common = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  done: "Done",
  retry: "Retry",
  dismiss: "Dismiss",
  saveFailed: "Couldn't save. Free up some space on your phone and try again.",
  time: {
    justNow: "just now",
    minutesAgo: "{{count}} min ago",
    hoursAgo: "{{count}} h ago",
    yesterday: "yesterday",
    daysAgo: "{{count}} days ago",
    todayAt: "today {{time}}",
    yesterdayAt: "yesterday {{time}}",
  },
  numberProblem: {
    empty: "Enter a number.",
    notNumber: "Use digits only, such as 5 or 5.8.",
    ambiguous:
      "That could be read two ways. Leave out the thousands separator, or use fewer decimals.",
    notWhole: "Enter a whole number.",
  },
  tooLong: "Use {{max}} characters or fewer. This has {{length}}.",
  discard: {
    title: "Discard your changes?",
    keepEditing: "Keep editing",
    confirm: "Discard",
  },
} as const;
