import { type RefObject, useRef, useState } from "react";
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollView,
  ScrollViewProps,
} from "react-native";
import { sizes, spacing } from "@/design-system";
import type { Pump } from "@/domain/dosing/dose-event";

const SCROLL_EVENT_INTERVAL_MS = 32;

type CardVisibility = {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  onCardLayout: (pump: Pump, event: LayoutChangeEvent) => void;
  /** Scrolls just far enough to show the bottom of the pump's card. */
  revealCard: (pump: Pump) => void;
  /** False while the Stop button of the active pump's card is scrolled out of view. */
  isStopInView: boolean;
};

/** Tracks the pump cards, which must be direct children of the scroll view. */
export function useCardVisibility(activePump: Pump | null): CardVisibility {
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ y: 0, height: 0 });
  const cards = useRef(new Map<Pump, LayoutRectangle>());
  const [hiddenPump, setHiddenPump] = useState<Pump | null>(null);
  const isStopInView = activePump === null || activePump !== hiddenPump;

  const updateVisibility = (): void => {
    const card = activePump && cards.current.get(activePump);
    if (!card) return;
    const { y, height } = viewport.current;
    const buttonBottom = card.y + card.height - spacing.gutter;
    const isInView =
      buttonBottom - sizes.touchTarget >= y && buttonBottom <= y + height;
    setHiddenPump(isInView ? null : activePump);
  };

  const revealCard = (pump: Pump): void => {
    const card = cards.current.get(pump);
    if (!card) return;
    const y = card.y + card.height + spacing.gap - viewport.current.height;
    if (y > viewport.current.y) scrollView.current?.scrollTo({ y });
  };

  return {
    revealCard,
    isStopInView,
    onCardLayout: (pump, { nativeEvent }) => {
      cards.current.set(pump, nativeEvent.layout);
      if (pump === activePump) revealCard(pump);
      updateVisibility();
    },
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => {
        viewport.current.y = nativeEvent.contentOffset.y;
        updateVisibility();
      },
      onLayout: ({ nativeEvent }) => {
        // The Stop bar's own height is ignored, or the bar would hide the button it stands in for.
        const minHeight = isStopInView ? 0 : viewport.current.height;
        viewport.current.height = Math.max(
          nativeEvent.layout.height,
          minHeight,
        );
        updateVisibility();
      },
    },
  };
}
