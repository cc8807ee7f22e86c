import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { launchApp } from "@/test/app";

test("a screen that throws says so, and can be tried again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error("Broken");
    return <Text>Mended</Text>;
  }
  await launchApp("/fragile", { fragile: Fragile });
  await screen.findByText("This screen couldn't be shown.");
  isBroken = false;
  fireEvent.press(screen.getByText("Try again"));
  await screen.findByText("Mended");
});
