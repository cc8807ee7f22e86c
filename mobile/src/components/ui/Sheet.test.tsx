import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "@/test/app";
import { Sheet } from "./Sheet";

test("a sheet that is dragged away tells its owner, and comes back if the owner keeps it open", async () => {
  const onClose = jest.fn();
  await launchApp("/sheet", { sheet: () => <Sheet open title="Rent" onClose={onClose} /> });
  const system = () =>
    screen.UNSAFE_getByType(BottomSheet).find(({ props }) => props.onIsPresentedChange);
  fireEvent(system(), "isPresentedChange", false);
  fireEvent(system(), "dismiss");
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(system().props.isPresented).toBe(true);
  expect(screen.getByText("Rent")).toBeTruthy();
});
