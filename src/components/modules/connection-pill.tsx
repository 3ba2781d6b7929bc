import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type IconGlyph, Pill, type Tone } from "@/design-system";
import type { ConnectionState } from "@/domain/link/connection-status";

const APPEARANCES: Record<ConnectionState, { tone: Tone; icon: IconGlyph }> = {
  idle: { tone: "neutral", icon: "bluetooth-searching" },
  connecting: { tone: "neutral", icon: "bluetooth-searching" },
  connected: { tone: "positive", icon: "bluetooth" },
  lost: { tone: "warning", icon: "bluetooth-searching" },
  reconnecting: { tone: "warning", icon: "bluetooth-searching" },
  disconnected: { tone: "error", icon: "bluetooth-disabled" },
};

type ConnectionPillProps = {
  state: ConnectionState;
  /** In the list, a module out of range is ordinary and so not red. */
  placement: "header" | "list";
};

export function ConnectionPill({
  state,
  placement,
}: ConnectionPillProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[state];
  return (
    <Pill
      label={t(`connection.state.${state}`)}
      icon={icon}
      tone={placement === "list" && tone === "error" ? "neutral" : tone}
      size={placement === "header" ? "compact" : "regular"}
    />
  );
}
