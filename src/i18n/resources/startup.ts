export const startup = {
  storageError: {
    title: "Can't open your saved data",
    body: "Nothing has been deleted. Make sure that your phone has free space, then try again.",
    newerSchemaBody:
      "It was saved by a newer version of Tankside. Nothing has been deleted. Update the app to open it.",
  },
  crash: {
    title: "Something went wrong",
    body: "This screen couldn't be shown. Your modules and history are safe.",
  },
  tryAgain: "Try again",
  writeFailed: {
    title: "Can't save to your phone",
    body: "Free up some space to dose again. Stop still works.",
  },
} as const;
