import { createContext, type ReactNode, useContext } from "react";
import { type ColorScheme, type ColorTokens, colorTokens } from "../tokens";

const ColorSchemeContext = createContext<ColorScheme>("light");

type ColorSchemeProviderProps = { scheme: ColorScheme; children: ReactNode };

export function ColorSchemeProvider({
  scheme,
  children,
}: ColorSchemeProviderProps): ReactNode {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColorTokens(): ColorTokens {
  return colorTokens[useActiveColorScheme()];
}
