export function ProbeHealthRow(_props: { probe: "ph" | "ec" }): null {
  return null;
}
