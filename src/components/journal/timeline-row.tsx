import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Pill, type Tone } from "@/design-system";
import { useFormatters } from "@/i18n/locale-provider";
import type { RowStatus, RowView } from "./row-view";

const STATUS_TONES: Record<RowStatus, Tone> = {
  starting: "neutral",
  running: "warning",
  done: "positive",
  stopped: "neutral",
  failed: "error",
  cancelled: "neutral",
  unconfirmed: "warning",
};

type TimelineRowProps = {
  view: RowView;
  occurredAt: number;
  onPress?: () => void;
};

export function TimelineRow({
  view: { icon, tone, title, details, remark, status },
  occurredAt,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters().formatDate(occurredAt, "time");
  const detailLine = [time, ...details].filter(Boolean).join(" · ");
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      detail={remark ? `${detailLine}\n${remark}` : detailLine}
      trailing={
        status && (
          <Pill
            label={t(`journal.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        )
      }
      onPress={onPress}
    />
  );
}
