import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { TextField } from "@/design-system";

describe("TextField", () => {
  it("labels its input", () => {
    render(<TextField label="Name" value="Tent A" />);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tent A");
  });

  it("shows the error instead of the hint", () => {
    render(<TextField label="Name" hint="Optional" error="Too long" />);
    expect(screen.getByText(/Optional|Too long/)).toHaveTextContent("Too long");
  });

  it("announces the error to screen readers", () => {
    render(<TextField label="Name" error="Required" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Required",
    );
  });
});
