import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { useState } from "react";
import {
  AppText,
  durationsMs,
  fontAssets,
  NumberStepper,
} from "@/design-system";

jest.useFakeTimers();
beforeAll(() => loadAsync(fontAssets));

function ControlledStepper({ initialValue = 5, disabled = false }) {
  const [value, setValue] = useState(initialValue);
  return (
    <NumberStepper
      value={value}
      min={1}
      max={60}
      onChange={setValue}
      decrementLabel="Less"
      incrementLabel="More"
      disabled={disabled}
    >
      <AppText>{value}</AppText>
    </NumberStepper>
  );
}

const getButton = (name) => screen.getByRole("button", { name });

function advanceRepeats(repeatCount) {
  act(() => jest.advanceTimersByTime(repeatCount * durationsMs.holdRepeat));
}

describe("NumberStepper", () => {
  it.each([
    ["More", "6"],
    ["Less", "4"],
  ])("changes by one step on a press of %s", (name, expected) => {
    render(<ControlledStepper />);
    fireEvent.press(getButton(name));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ["Less", 1],
    ["More", 60],
  ])("disables %s at %i", (name, initialValue) => {
    render(<ControlledStepper initialValue={initialValue} />);
    expect(getButton(name)).toBeDisabled();
  });

  it("repeats while held", () => {
    render(<ControlledStepper />);
    fireEvent(getButton("More"), "longPress");
    advanceRepeats(3);
    expect(screen.getByText("9")).toBeOnTheScreen();
  });

  it("stops repeating at max", () => {
    render(<ControlledStepper />);
    fireEvent(getButton("More"), "longPress");
    advanceRepeats(100);
    expect(screen.getByText("60")).toBeOnTheScreen();
  });

  it("stops repeating on release", () => {
    render(<ControlledStepper />);
    fireEvent(getButton("More"), "longPress");
    fireEvent(getButton("More"), "pressOut");
    advanceRepeats(3);
    expect(screen.getByText("6")).toBeOnTheScreen();
  });

  it("stops repeating when disabled while held", () => {
    render(<ControlledStepper />);
    fireEvent(getButton("More"), "longPress");
    screen.rerender(<ControlledStepper disabled />);
    advanceRepeats(3);
    expect(screen.getByText("6")).toBeOnTheScreen();
  });
});
