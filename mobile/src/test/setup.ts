/** Stand-ins for the native edges. The router, the store and the backend are real. */
import { configure } from "@testing-library/react-native";

jest.mock("@react-native-async-storage/async-storage", () => require("./disk").asyncStorage);
jest.mock("@react-native-community/netinfo", () => require("./network").netInfo);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
}));
jest.mock("react-native-maps", () => ({ __esModule: true, default: () => null }));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
// A sheet's anchor takes no touches. On a phone the sheet has its own window, which does.
jest.mock("../../../node_modules/@expo/ui/src/swift-ui/Host", () => ({
  Host: ({ children }) => children,
}));
jest.mock("@/services/config", () => ({
  ...jest.requireActual("@/services/config"),
  API_URL: `${process.env.TEST_BACKEND_URL}/api`,
}));

configure({ asyncUtilTimeout: 20_000 });

// A real backend answers when it likes, so React can't expect every update inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
