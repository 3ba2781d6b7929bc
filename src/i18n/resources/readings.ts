export const readings = {
  sensor: { ph: "pH", ec: "EC", temp: "Water" },
  /** Written out, since "pH" is never upper-cased. */
  sensorLabel: { ph: "pH", ec: "EC", temp: "WATER" },
  unit: {
    ph: "",
    mScm: "mS/cm",
    cf: "CF",
    ppm500: "ppm 500",
    ppm640: "ppm 640",
    ppm700: "ppm 700",
    C: "°C",
    F: "°F",
  },
  stable: "Stable",
  settling: "Settling",
  probeError: "Probe error",
  probeErrorHelp: {
    ph: "Check that the pH probe is plugged in and under water.",
    ec: "Check that the EC probe is plugged in and under water.",
    temp: "Check that the temperature probe is plugged in and under water.",
  },
  target: "Target {{band}}",
  deviation: {
    above: "▲ {{distance}} above target",
    below: "▼ {{distance}} below target",
  },
  position: { above: "above target", below: "below target" },
  lastSeen: "Last seen\n{{time}}",
  waiting: "Waiting for the first reading",
  noReading: "No reading yet",
  outOfReservoir: "Probe is out of the reservoir",
  errorShort: "Error",
} as const;
