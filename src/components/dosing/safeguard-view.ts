import type { TFunction } from "i18next";
import type { SensorFormat } from "@/components/readings/sensor-format";
import type { IconGlyph } from "@/design-system";
import {
  type DosedSensor,
  MIN_SUBMERGED_EC_MS_CM,
  PUMP_DIRECTIONS,
} from "@/domain/dosing/advice/advice-context";
import type { Mixing } from "@/domain/dosing/advice/mixing";
import type { Safeguard } from "@/domain/dosing/advice/safeguards";
import {
  getCountedSec,
  PUMP_SENSORS,
  type Pump,
} from "@/domain/dosing/dose-event";
import type { TargetBands } from "@/domain/readings/target-band";
import type { Formatters } from "@/i18n/formatters";
import { formatCountdown } from "./dose-text";

type SafeguardView = {
  icon: IconGlyph;
  title: string;
  detail: string;
  advice: string;
};

type ViewContext = {
  pump: Pump;
  nickname: string;
  nowMs: number;
  bands: TargetBands;
  formats: Record<DosedSensor, SensorFormat>;
  formatters: Formatters;
  t: TFunction;
};

const SAFEGUARD_ICONS: Record<Safeguard["kind"], IconGlyph> = {
  mixing: "hourglass-top",
  wrongDirection: "swap-vert",
  noReading: "sensors-off",
  lowEc: "format-color-reset",
  dailyLimit: "speed",
  noEffect: "trending-flat",
  overshoot: "warning-amber",
};

export function createSafeguardView(
  safeguard: Safeguard,
  context: ViewContext,
): SafeguardView {
  const { pump, nickname, t } = context;
  const names = {
    module: nickname,
    pump: t(`dosing.pump.${pump}`),
    sensor: t(`readings.sensor.${PUMP_SENSORS[pump]}`),
    position: t(
      `dosing.confirm.position.${PUMP_DIRECTIONS[pump] > 0 ? "above" : "below"}`,
    ),
  };
  return {
    icon: SAFEGUARD_ICONS[safeguard.kind],
    title: describeTitle(safeguard, names, context),
    detail: describeDetail(safeguard, context),
    advice: t(`dosing.confirm.${safeguard.kind}.advice`, names),
  };
}

function describeTitle(
  safeguard: Safeguard,
  names: { sensor: string; position: string },
  { pump, t }: ViewContext,
): string {
  if (safeguard.kind === "noReading") {
    return t(`dosing.confirm.noReading.${safeguard.cause}`, names);
  }
  if (safeguard.kind === "mixing" && safeguard.dose?.pump !== pump) {
    return safeguard.dose
      ? t("dosing.confirm.mixing.titleOtherPump", {
          pump: t(`dosing.pump.${safeguard.dose.pump}`),
        })
      : t("dosing.confirm.mixing.titleByHand");
  }
  return t(`dosing.confirm.${safeguard.kind}.title`, names);
}

function describeDetail(safeguard: Safeguard, context: ViewContext): string {
  const { pump, bands, formats, t } = context;
  const sensor = PUMP_SENSORS[pump];
  const { formatValue, formatBand, appendUnit } = formats[sensor];
  const band = appendUnit(formatBand(bands[sensor]));
  switch (safeguard.kind) {
    case "mixing":
      return describeMixing(safeguard, context);
    case "wrongDirection": {
      const value = formatValue(safeguard.value);
      return t("dosing.confirm.wrongDirection.detail", { value, band });
    }
    case "noReading":
      return t("dosing.confirm.noReading.detail");
    case "lowEc": {
      const value = formats.ec.formatValue(MIN_SUBMERGED_EC_MS_CM);
      return t("dosing.confirm.lowEc.detail", {
        value: formats.ec.appendUnit(value),
      });
    }
    case "dailyLimit":
      return t("dosing.confirm.dailyLimit.detail", safeguard);
    case "noEffect":
      return t("dosing.confirm.noEffect.detail", {
        seconds: safeguard.runSec,
        sensor: t(`readings.sensor.${sensor}`),
      });
    case "overshoot": {
      const value = formatValue(safeguard.expectedValue);
      return t("dosing.confirm.overshoot.detail", { value, band });
    }
  }
}

function describeMixing(
  { dose, addedAt, remainingMs }: Mixing,
  { nowMs, formatters, t }: ViewContext,
): string {
  const age = formatters.formatAge(addedAt, nowMs);
  const time = formatCountdown(remainingMs);
  return dose
    ? t("dosing.confirm.mixing.detail", {
        seconds: getCountedSec(dose),
        age,
        time,
      })
    : t("dosing.confirm.mixing.detailByHand", { age, time });
}
