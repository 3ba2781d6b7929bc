import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useModuleServices } from "@/composition/services-context";
import { Notice } from "@/design-system";
import type { BlockReason } from "@/domain/modules/module-availability";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { ReconnectPrompt } from "@/screens/modules/reconnect-prompt";

/** Why no calibration can start. The calibration that is starting or closing is not a reason. */
export function useStartBlockReason(): BlockReason | null {
  return useFocusedStore(
    useModuleServices().availability.store,
    ({ blockReason }) => (blockReason === "calibrating" ? null : blockReason),
  );
}

export function StartBlockedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useStartBlockReason();
  const state = useConnectionState();
  if (!reason) return null;
  if (state === "disconnected") return <ReconnectPrompt />;
  const isOccupied = reason !== "notConnected";
  return (
    <Notice
      icon="hourglass-empty"
      title={
        isOccupied
          ? t(`connection.blocked.${reason}`)
          : t(`connection.state.${state}`)
      }
      body={t(`calibration.overview.${isOccupied ? "occupied" : reason}`)}
    />
  );
}
