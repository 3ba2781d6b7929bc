import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  AppText,
  Icon,
  IconTile,
  Surface,
  sizes,
  spacing,
  ToggleSwitch,
  TouchTarget,
  useColorTokens,
} from "@/design-system";
import type { RelayChannel } from "@/domain/relays/relay-channel";

type RelayCardProps = {
  channel: RelayChannel;
  /** The requested state, while the module has not answered. */
  pendingOn: boolean | undefined;
  isConnected: boolean;
  onSwitch: (on: boolean) => void;
  onRename: () => void;
};

function getStatusKey({ channel, pendingOn, isConnected }: RelayCardProps) {
  if (pendingOn !== undefined)
    return pendingOn ? "switchingOn" : "switchingOff";
  if (!isConnected) return channel.lastKnownOn ? "lastKnownOn" : "lastKnownOff";
  return channel.lastKnownOn ? "on" : "off";
}

export function RelayCard(props: RelayCardProps): ReactElement {
  const { channel, pendingOn, isConnected, onSwitch, onRename } = props;
  const { t } = useTranslation();
  const colors = useColorTokens();
  const defaultLabel = t("relays.defaultLabel", { number: channel.index + 1 });
  const label = channel.label || defaultLabel;
  const status = t(`relays.status.${getStatusKey(props)}`);

  return (
    <Surface style={styles.card}>
      <TouchTarget
        role="button"
        aria-label={t("relays.rename", { label })}
        accessibilityHint={status}
        onPress={onRename}
        style={styles.summary}
      >
        <IconTile
          icon="power"
          tone={isConnected && channel.lastKnownOn ? "ec" : "neutral"}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" style={styles.title}>
              {label}
            </AppText>
            <Icon name="edit" size={sizes.iconSmall} color="textSubdued" />
          </View>
          <AppText variant="detail" color="textSubdued">
            {channel.label ? `${defaultLabel} · ${status}` : status}
          </AppText>
        </View>
      </TouchTarget>
      {pendingOn === undefined ? (
        <ToggleSwitch
          value={channel.lastKnownOn}
          disabled={!isConnected}
          accessibilityLabel={label}
          onValueChange={onSwitch}
        />
      ) : (
        <ActivityIndicator
          aria-label={`${label}, ${status}`}
          color={colors.textSubdued}
          style={styles.spinner}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flexShrink: 1 },
  spinner: { width: sizes.switchWidth },
});
