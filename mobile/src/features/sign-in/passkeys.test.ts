import { screen } from "@testing-library/react-native";
import { launchApp } from "@/test/app";

let mockLinked = false;
const mockImported = jest.fn();
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name) => (mockLinked && name === "ReactNativePasskeys" ? {} : null),
}));
jest.mock("react-native-passkeys", () => {
  mockImported();
  return { isSupported: () => true };
});

test.each([false, true])(
  "Sign-in loads the passkey library only if its native half is there: %s",
  async (linked) => {
    mockLinked = linked;
    await launchApp("/sign-in");
    await screen.findByTestId("sign-in-address");
    expect(mockImported).toHaveBeenCalledTimes(Number(linked));
  },
);
