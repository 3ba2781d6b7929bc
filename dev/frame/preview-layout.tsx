import type { ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from "react-native";
import { ColorSchemeProvider, colorTokens } from "@/design-system";
import { SimulatorPanel } from "../panel/simulator-panel";
import type { Simulator } from "../simulator";
import {
  BEZEL_WIDTH,
  computeFrameGeometry,
  PHONE_RADIUS,
} from "./frame-geometry";
import { ModalFrameStyle } from "./modal-frame-style";
import { PanelDrawer } from "./panel-drawer";

type PreviewLayoutProps = {
  simulator: Simulator;
  hasPanel: boolean;
  children: ReactNode;
};

/** `children` keeps its position in the tree, so that a resize does not restart the app. */
export function PreviewLayout({
  simulator,
  hasPanel,
  children,
}: PreviewLayoutProps): ReactNode {
  const window = useWindowDimensions();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const colors = colorTokens[scheme];
  const geometry =
    hasPanel && Platform.OS === "web" ? computeFrameGeometry(window) : null;
  const panel = <SimulatorPanel simulator={simulator} />;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={geometry ? [styles.phone, geometry.phone] : styles.fill}>
        {children}
      </View>
      <ColorSchemeProvider scheme={scheme}>
        {geometry ? (
          <>
            <ModalFrameStyle phone={geometry.phone} />
            <View style={[styles.panel, geometry.panel]}>{panel}</View>
          </>
        ) : null}
        {hasPanel && !geometry ? <PanelDrawer>{panel}</PanelDrawer> : null}
      </ColorSchemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  phone: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: PHONE_RADIUS,
    outlineStyle: "solid",
    outlineWidth: BEZEL_WIDTH,
    outlineColor: colorTokens.dark.divider,
  },
  panel: { position: "absolute" },
});
