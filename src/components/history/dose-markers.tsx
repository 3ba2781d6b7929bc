import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PUMP_ICONS } from "@/components/dosing/pump-appearance";
import {
  AppText,
  type ColorTokens,
  Icon,
  radii,
  useThemedStyles,
} from "@/design-system";
import { DOSE_MARKER_Y } from "./chart-layout";
import { DOSE_MARKER_SIZE, type DoseMarker } from "./chart-series";

const ICON_SIZE = 14;

/** A marker shows its dose's pump, or a count when several doses share it. */
export const DoseMarkers = memo(function DoseMarkers({
  markers,
}: {
  markers: DoseMarker[];
}): ReactElement[] {
  const styles = useThemedStyles(createStyles);
  return markers.map(({ x, doses }) => (
    <View key={x} style={[styles.marker, { left: x - DOSE_MARKER_SIZE / 2 }]}>
      {doses.length === 1 ? (
        <Icon
          name={PUMP_ICONS[doses[0].pump]}
          size={ICON_SIZE}
          color="primaryButtonText"
        />
      ) : (
        <AppText
          variant="tabLabel"
          color="primaryButtonText"
          allowFontScaling={false}
        >
          {doses.length}
        </AppText>
      )}
    </View>
  ));
});

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    marker: {
      position: "absolute",
      top: DOSE_MARKER_Y - DOSE_MARKER_SIZE / 2,
      minWidth: DOSE_MARKER_SIZE,
      height: DOSE_MARKER_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.round,
      backgroundColor: colors.primaryButton,
    },
  });
