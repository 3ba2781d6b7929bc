import { fireEvent, render, screen } from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { Modal } from "react-native";
import {
  BottomSheet,
  Button,
  fontAssets,
  ScreenAccessoryContext,
} from "@/design-system";

jest.useFakeTimers();
beforeAll(() => loadAsync(fontAssets));

function renderSheet({ visible = true } = {}) {
  const onClose = jest.fn();
  render(
    <ScreenAccessoryContext value={<Button label="Stop" onPress={jest.fn()} />}>
      <BottomSheet
        visible={visible}
        title="Rename"
        closeLabel="Close"
        onClose={onClose}
      />
    </ScreenAccessoryContext>,
  );
  return onClose;
}

describe("BottomSheet", () => {
  it("renders nothing while hidden", () => {
    renderSheet({ visible: false });
    expect(screen.toJSON()).toBeNull();
  });

  it("renders the screen accessory", () => {
    renderSheet();
    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
  });

  it("calls onClose from the close button", () => {
    const onClose = renderSheet();
    fireEvent.press(screen.getByRole("button", { name: "Close" }));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("calls onClose from the scrim", () => {
    const onClose = renderSheet();
    fireEvent.press(screen.getByTestId("sheet-scrim"));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("calls onClose from Android's back button", () => {
    const onClose = renderSheet();
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
