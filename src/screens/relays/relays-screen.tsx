import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { parseLimitedText } from "@/components/common/limited-text";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { describeCommandFailure } from "@/components/modules/command-failure-text";
import { RelayCard } from "@/components/relays/relay-card";
import { useModuleServices } from "@/composition/services-context";
import {
  EmptyState,
  Footnote,
  playHaptic,
  ScreenLayout,
  useSnackbar,
} from "@/design-system";
import {
  MAX_RELAY_LABEL_LENGTH,
  type RelayChannel,
} from "@/domain/relays/relay-channel";
import { useConnectionState } from "@/screens/hooks/use-connection-state";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { ModuleHeader } from "@/screens/modules/module-header";
import { ReconnectPrompt } from "@/screens/modules/reconnect-prompt";

/** The module does not announce a relay that it switches by itself. */
const INFO_INTERVAL_MS = 10_000;

export function RelaysScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { link, relays } = useModuleServices();
  const isConnected = useConnectionState() === "connected";
  const { channels, pendingStates } = useFocusedStore(
    relays.store,
    (state) => state,
  );
  const [renamedChannel, setRenamedChannel] = useState<RelayChannel | null>(
    null,
  );

  useFocusEffect(
    useCallback(() => {
      void link.refreshInfo();
      const timer = setInterval(() => link.refreshInfo(), INFO_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [link]),
  );

  const switchRelay = async (index: number, on: boolean): Promise<void> => {
    const outcome = await relays.switchRelay(index, on);
    if (outcome?.status === "acknowledged") {
      void playHaptic("success");
    } else if (outcome) {
      showSnackbar({
        tone: "error",
        message: describeCommandFailure(outcome, t),
      });
    }
  };

  return (
    <ScreenLayout hasTabBar header={<ModuleHeader />}>
      <ReconnectPrompt />
      {channels.map((channel) => (
        <RelayCard
          key={channel.index}
          channel={channel}
          pendingOn={pendingStates[channel.index]}
          isConnected={isConnected}
          onSwitch={(on) => switchRelay(channel.index, on)}
          onRename={() => setRenamedChannel(channel)}
        />
      ))}
      {channels.length > 0 ? (
        <Footnote>{t("relays.footnote")}</Footnote>
      ) : (
        <EmptyState
          icon="power-off"
          title={t("relays.emptyTitle")}
          body={t("relays.emptyBody")}
        />
      )}
      {renamedChannel && (
        <TextPromptSheet
          title={t("relays.renameTitle", { number: renamedChannel.index + 1 })}
          field={{
            label: t("relays.labelField"),
            placeholder: t("relays.labelPlaceholder"),
            hint: t("relays.labelHint"),
          }}
          initialText={renamedChannel.label}
          parseText={(text) =>
            parseLimitedText(text, MAX_RELAY_LABEL_LENGTH, t)
          }
          onSave={(label) => relays.renameRelay(renamedChannel.index, label)}
          onClose={() => setRenamedChannel(null)}
        />
      )}
    </ScreenLayout>
  );
}
