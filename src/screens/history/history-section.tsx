import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CHART_HEIGHT } from "@/components/history/chart-layout";
import { ChartMessage } from "@/components/history/chart-message";
import { ChartStatistics } from "@/components/history/chart-statistics";
import { HistoryChart } from "@/components/history/history-chart";
import { SENSOR_TONES } from "@/components/readings/sensor-tone";
import { useAppServices } from "@/composition/services-context";
import {
  Button,
  LoadingState,
  SegmentedPicker,
  Surface,
} from "@/design-system";
import {
  CHART_PERIODS,
  type ChartPeriod,
  PERIOD_DURATIONS,
} from "@/domain/history/chart-period";
import type { Sensor } from "@/domain/readings/sensor";
import { useTargetBands } from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useSettings } from "@/screens/hooks/use-settings";
import { useStoredQueryOptions } from "@/screens/hooks/use-stored-query-options";
import { useSensorSource } from "./use-sensor-source";

/** The period picker, the chart and its statistics. */
export function HistorySection({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const { charts } = useAppServices().readingHistory;
  const source = useSensorSource(sensor);
  const band = useTargetBands()[sensor];
  const format = useSensorFormat(sensor);
  const isLogEnabled = useSettings((settings) => settings.logEnabled);
  const [period, setPeriod] = useState<ChartPeriod>("24h");
  const { data, isError, refetch } = useQuery({
    ...useStoredQueryOptions(
      ["chart", sensor, period, band, format.unit.id],
      ["readings", "doses"],
    ),
    queryFn: () => charts.loadChart(source, period, band, format.unit),
    placeholderData: keepPreviousData,
    refetchInterval: PERIOD_DURATIONS[period].bucketMs,
  });

  const getEmptyBody = (): string => {
    if (!isLogEnabled) return t("history.chart.emptyBodyLogOff");
    return period === CHART_PERIODS.at(-1)
      ? t("history.chart.emptyBodyLongest")
      : t("history.chart.emptyBody");
  };

  const renderChart = (): ReactElement => {
    if (isError) {
      return (
        <ChartMessage
          icon="error-outline"
          tone="error"
          title={t("history.chart.failedTitle")}
          body={t("history.chart.failedBody")}
        >
          <Button
            size="compact"
            label={t("common.retry")}
            onPress={() => void refetch()}
          />
        </ChartMessage>
      );
    }
    if (!data) return <LoadingState label={t("history.chart.loading")} />;
    if (data.buckets.length === 0) {
      const span = t(`history.period.${data.period}.span`);
      return (
        <ChartMessage
          icon="show-chart"
          tone={SENSOR_TONES[sensor]}
          title={t("history.chart.emptyTitle", { span })}
          body={getEmptyBody()}
        />
      );
    }
    return (
      <HistoryChart
        key={data.period}
        data={data}
        sensor={sensor}
        band={band}
        format={format}
        gapNote={t(
          isLogEnabled ? "history.chart.gapNote" : "history.chart.logOffNote",
        )}
      />
    );
  };

  return (
    <>
      <SegmentedPicker
        accessibilityLabel={t("history.periodPicker")}
        options={CHART_PERIODS.map((value) => ({
          value,
          label: t(`history.period.${value}.label`),
          accessibilityLabel: t(`history.period.${value}.name`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Surface isPadded={false} style={styles.card}>
        {renderChart()}
      </Surface>
      {!isError && data && data.buckets.length > 0 && (
        <ChartStatistics buckets={data.buckets} format={format} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { minHeight: CHART_HEIGHT } });
