export const PHONE_RADIUS = 36;
export const BEZEL_WIDTH = 10;

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MARGIN = 24;
const PANEL_GAP = 40;
const MIN_PANEL_WIDTH = 380;
const MAX_PANEL_WIDTH = 820;

export type Rect = { left: number; top: number; width: number; height: number };
export type FrameGeometry = { phone: Rect; panel: Rect };

/** Centres the phone and the panel, or returns null when the window cannot hold both. */
export function computeFrameGeometry(window: {
  width: number;
  height: number;
}): FrameGeometry | null {
  const panelWidth = Math.min(
    MAX_PANEL_WIDTH,
    window.width - PHONE_WIDTH - PANEL_GAP - 2 * MARGIN,
  );
  if (panelWidth < MIN_PANEL_WIDTH) return null;

  const height = Math.min(PHONE_HEIGHT, window.height - 2 * MARGIN);
  const top = Math.round((window.height - height) / 2);
  const left = Math.round(
    (window.width - PHONE_WIDTH - PANEL_GAP - panelWidth) / 2,
  );
  return {
    phone: { left, top, width: PHONE_WIDTH, height },
    panel: {
      left: left + PHONE_WIDTH + PANEL_GAP,
      top: 0,
      width: panelWidth,
      height: window.height,
    },
  };
}
