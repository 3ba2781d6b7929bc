export function TimelineList(_props: {
  filter: "all" | "doses" | "probes" | "notes";
  header?: import("react").ReactElement;
}): null {
  return null;
}
