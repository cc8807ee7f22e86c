import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launchApp } from "@/test/app";
import { Sheet } from "./Sheet";

test.each([
  ["stays after a short drag", { translationY: 40, velocityY: 0 }, 0],
  ["closes after a long drag", { translationY: 200, velocityY: 0 }, 1],
  ["closes after a flick", { translationY: 30, velocityY: 1500 }, 1],
])("a sheet %s", async (_, end, closes) => {
  const onClose = jest.fn();
  await launchApp("/sheet", { sheet: () => <Sheet open title="Rent" onClose={onClose} /> });
  await act(async () => fireGestureHandler(getByGestureTestId("sheet-drag"), [end]));
  expect(onClose).toHaveBeenCalledTimes(closes);
});
