import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ListRow, useColorTokens } from "@/design-system";
import type { Advertisement } from "@/domain/ports/ble-central";
import {
  getShortId,
  getSignalLevel,
  type SignalLevel,
} from "./advertisement-view";

type AdvertisementRowProps = {
  advertisement: Advertisement;
  /** The nickname, if this module is saved already. */
  savedNickname: string | undefined;
  isConnecting: boolean;
  onPress: () => void;
};

export function AdvertisementRow({
  advertisement,
  savedNickname,
  isConnecting,
  onPress,
}: AdvertisementRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const level = getSignalLevel(advertisement.rssiDbm);
  const restingStatus = savedNickname
    ? t("modules.scan.alreadyAdded")
    : t(`modules.scan.signal.level${level}`);
  const status = isConnecting ? t("modules.scan.connecting") : restingStatus;
  return (
    <ListRow
      icon={savedNickname ? "check" : "sensors"}
      title={savedNickname ?? advertisement.name ?? t("modules.scan.unnamed")}
      detail={`${getShortId(advertisement.bleDeviceId)} · ${status}`}
      disabled={isConnecting}
      onPress={onPress}
      trailing={
        isConnecting ? (
          <ActivityIndicator color={colors.textSubdued} />
        ) : (
          <SignalBars level={level} />
        )
      }
    />
  );
}

function SignalBars({ level }: { level: SignalLevel }): ReactElement {
  const colors = useColorTokens();
  return (
    <View aria-hidden style={styles.bars}>
      {[1, 2, 3, 4].map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            {
              height: 4 + barLevel * 4,
              backgroundColor:
                barLevel <= level ? colors.textPrimary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});
