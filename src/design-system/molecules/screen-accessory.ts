import { createContext, type ReactNode } from "react";

/**
 * A node that every `ScreenLayout` and `BottomSheet` renders above its footer.
 * It is rendered at full width and without a wrapper, so it sets its own
 * margins and takes no space while it renders null.
 */
export const ScreenAccessoryContext = createContext<ReactNode>(null);
