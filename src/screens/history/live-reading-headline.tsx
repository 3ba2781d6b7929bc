import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ReadingHeadline } from "@/components/history/reading-headline";
import { useAppServices } from "@/composition/services-context";
import { MS_PER_MINUTE } from "@/domain/common/time";
import type { Sensor } from "@/domain/readings/sensor";
import { useSensorView } from "@/screens/hooks/use-sensor-view";
import { useStoredQueryOptions } from "@/screens/hooks/use-stored-query-options";
import { useSensorSource } from "./use-sensor-source";

/** The only part of Reading detail that renders with each reading. */
export function LiveReadingHeadline({
  sensor,
}: {
  sensor: Sensor;
}): ReactElement {
  const { charts } = useAppServices().readingHistory;
  const source = useSensorSource(sensor);
  const view = useSensorView(sensor);
  const { data: baseline = null } = useQuery({
    ...useStoredQueryOptions(["changeBaseline", sensor], ["readings"]),
    queryFn: () => charts.loadBaseline(source),
    enabled: view.kind === "live",
    refetchInterval: MS_PER_MINUTE,
  });
  return <ReadingHeadline view={view} baseline={baseline} />;
}
