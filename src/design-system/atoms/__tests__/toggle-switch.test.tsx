import { fireEvent, render, screen } from "@testing-library/react-native";
import { ToggleSwitch } from "@/design-system";

jest.useFakeTimers();

function pressSwitch(props) {
  const onValueChange = jest.fn();
  render(
    <ToggleSwitch
      accessibilityLabel="Light"
      onValueChange={onValueChange}
      {...props}
    />,
  );
  fireEvent.press(screen.getByRole("switch", { name: "Light" }));
  return onValueChange;
}

describe("ToggleSwitch", () => {
  it.each([false, true])("requests the opposite of %s", (value) => {
    expect(pressSwitch({ value })).toHaveBeenCalledWith(!value);
  });

  it("stays unchecked after a press while value is false", () => {
    pressSwitch({ value: false });
    expect(screen.getByRole("switch")).not.toBeChecked();
  });

  it("ignores a press while disabled", () => {
    expect(
      pressSwitch({ value: false, disabled: true }),
    ).not.toHaveBeenCalled();
  });
});
