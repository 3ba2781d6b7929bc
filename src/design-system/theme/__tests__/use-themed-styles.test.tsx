import { renderHook } from "@testing-library/react-native";
import { ColorSchemeProvider, useThemedStyles } from "@/design-system";

const createStyles = (colors) => ({ card: { backgroundColor: colors.card } });

function renderStyles(scheme) {
  const wrapper = ({ children }) => (
    <ColorSchemeProvider scheme={scheme}>{children}</ColorSchemeProvider>
  );
  return renderHook(() => useThemedStyles(createStyles), { wrapper }).result
    .current;
}

describe("useThemedStyles", () => {
  it.each([
    ["light", "#FFFFFF"],
    ["dark", "#17201C"],
  ])("uses the %s colours", (scheme, expected) => {
    expect(renderStyles(scheme).card.backgroundColor).toBe(expected);
  });

  it("shares one style sheet between instances", () => {
    expect(renderStyles("dark")).toBe(renderStyles("dark"));
  });
});
