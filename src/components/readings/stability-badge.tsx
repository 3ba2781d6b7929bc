import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/design-system";

export function StabilityBadge({
  isStable,
}: {
  isStable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return isStable ? (
    <Pill tone="positive" icon="check" label={t("readings.stable")} />
  ) : (
    <Pill icon="waves" label={t("readings.settling")} />
  );
}
