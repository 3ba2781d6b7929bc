import { render, screen } from "@testing-library/react-native";
import { AppText } from "@/design-system";

describe("AppText", () => {
  it("keeps the case of pH in upper-cased text", () => {
    render(<AppText isUppercase>pH Down</AppText>);
    expect(screen.getByText("pH")).toHaveStyle({ textTransform: "none" });
  });
});
