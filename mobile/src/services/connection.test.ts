/** The real NetInfo, over a stand-in for its Android half. */
import axios from "axios";
import { NativeModules } from "react-native";
import { recheckConnection, watchConnection } from "./connection";

jest.unmock("@react-native-community/netinfo");

afterEach(() => jest.useRealTimers());

test.each([
  ["field case Network: only the backend is reachable, so the app stays online", true],
  ["all but the backend is reachable, so the app stays offline", false],
])("%s", async (_, backendAnswers) => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: !backendAnswers,
  });
  axios.get = () => (backendAnswers ? Promise.resolve({ status: 200 }) : Promise.reject(Error()));
  const onChange = jest.fn();
  const stop = watchConnection(onChange);
  await jest.advanceTimersByTimeAsync(10);
  recheckConnection();
  await jest.advanceTimersByTimeAsync(61_000);
  stop();
  expect(new Set(onChange.mock.calls.flat())).toEqual(new Set([backendAnswers]));
});
