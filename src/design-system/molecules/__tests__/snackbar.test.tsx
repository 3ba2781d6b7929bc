import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { AccessibilityInfo, Modal } from "react-native";
import {
  BottomSheet,
  durationsMs,
  fontAssets,
  SnackbarProvider,
  useSnackbar,
} from "@/design-system";

jest.useFakeTimers();
beforeAll(() => loadAsync(fontAssets));

function renderSnackbar({ isSheetVisible = false } = {}) {
  const onRender = jest.fn();
  function Consumer() {
    onRender(useSnackbar());
    return (
      <BottomSheet
        visible={isSheetVisible}
        title="Rename"
        closeLabel="Close"
        onClose={jest.fn()}
      />
    );
  }
  render(<Consumer />, { wrapper: SnackbarProvider });
  const [showSnackbar] = onRender.mock.lastCall;
  return {
    onRender,
    showMessage: (message) => act(() => showSnackbar({ message })),
  };
}

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe("useSnackbar", () => {
  it("shows the message as an alert", () => {
    renderSnackbar().showMessage("Saved");
    expect(screen.getByRole("alert", { name: "Saved" })).toBeOnTheScreen();
  });

  it("announces the message to screen readers", () => {
    renderSnackbar().showMessage("Exported");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Exported",
    );
  });

  it("hides the message after its duration", () => {
    renderSnackbar().showMessage("Saved");
    advanceTimers(durationsMs.snackbar);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("hides the message on a press", () => {
    renderSnackbar().showMessage("Saved");
    fireEvent.press(screen.getByRole("alert"));
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("restarts the duration for a new message", () => {
    const { showMessage } = renderSnackbar();
    showMessage("Saved");
    advanceTimers(durationsMs.snackbar - 1);
    showMessage("Removed");
    advanceTimers(durationsMs.snackbar - 1);
    expect(screen.getByRole("alert", { name: "Removed" })).toBeOnTheScreen();
  });

  it("does not re-render its caller", () => {
    const { onRender, showMessage } = renderSnackbar();
    showMessage("Saved");
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it("shows the message only inside an open sheet", () => {
    renderSnackbar({ isSheetVisible: true }).showMessage("Saved");
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(screen.getByText("Saved")).toBe(sheet.getByText("Saved"));
  });
});
