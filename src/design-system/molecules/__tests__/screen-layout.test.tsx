import { render, screen } from "@testing-library/react-native";
import { Button, ScreenAccessoryContext, ScreenLayout } from "@/design-system";

describe("ScreenLayout", () => {
  it.each([true, false])(
    "renders the accessory between content and footer when scrollable is %s",
    (scrollable) => {
      const createButton = (label) => (
        <Button label={label} onPress={jest.fn()} />
      );
      render(
        <ScreenAccessoryContext value={createButton("Stop")}>
          <ScreenLayout scrollable={scrollable} footer={createButton("Save")}>
            {createButton("Edit")}
          </ScreenLayout>
        </ScreenAccessoryContext>,
      );

      const labels = screen
        .getAllByRole("button")
        .map((button) => button.props.accessibilityLabel);
      expect(labels).toEqual(["Edit", "Stop", "Save"]);
    },
  );
});
