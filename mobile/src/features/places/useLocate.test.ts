import { distanceKm } from "@hotel-invest/common";
import geolocation from "@react-native-community/geolocation";
import { act, renderHook } from "@testing-library/react-native";
import * as Location from "expo-location";
import { TurboModuleRegistry } from "react-native";
import { useLocate } from "./useLocate";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("./own-providers", () => jest.requireActual("./own-providers.android"));
jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function device(granted: boolean, position: () => Promise<unknown>) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(position);
  return renderHook(useLocate).result;
}

const within = (accuracy) => ({ coords: { latitude: 31.2304, longitude: 121.4737, accuracy } });
const inShanghai = async () => within(10);
const withoutGoogle = () => Promise.reject(new Error("LocationServices.API is not available"));

/** An Android build. A provider that is given no reading never answers. */
function androidProviders({ satellites, network }) {
  jest.spyOn(TurboModuleRegistry, "get").mockReturnValueOnce({});
  jest.mocked(geolocation.getCurrentPosition).mockImplementation((found, _, options) => {
    const reading = options.enableHighAccuracy ? satellites : network;
    if (reading) found(reading);
  });
}

afterEach(() => jest.useRealTimers());

test("field case Map: the device's WGS-84 position becomes GCJ-02, within 2 m", async () => {
  const locator = device(true, inShanghai);
  const point = await act(() => locator.current.locate());
  expect(distanceKm(point, { lat: 31.228458, lng: 121.478223 })).toBeLessThan(0.002);
  expect(locator.current).toMatchObject({ locating: false, failed: false });
});

test.each([
  ["is denied", false, inShanghai],
  ["fails", true, () => Promise.reject(new Error("No provider"))],
])("a position that %s is null", async (_, granted, position) => {
  const locator = device(granted, position);
  expect(await act(() => locator.current.locate())).toBeNull();
  expect(locator.current.failed).toBe(true);
});

test("field case Location: a position that never comes is given up at 8 s", async () => {
  jest.useFakeTimers();
  const locator = device(true, () => new Promise(() => {}));
  await act(async () => void locator.current.locate());
  await act(() => jest.advanceTimersByTimeAsync(7999));
  expect(locator.current.locating).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(locator.current).toMatchObject({ locating: false, failed: true });
});

test("a user who takes 20 s to allow it still gets a position", async () => {
  jest.useFakeTimers();
  const locator = device(true, inShanghai);
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 20_000, { granted: true })));
  let locating;
  await act(async () => void (locating = locator.current.locate()));
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(await locating).not.toBeNull();
  expect(locator.current.failed).toBe(false);
});

test.each([
  [30, false],
  [2000, true],
  [null, true],
])("a position good to %s m is rough: %s", async (metres, rough) => {
  const locator = device(true, async () => within(metres));
  expect(await act(() => locator.current.locate())).toMatchObject({ rough });
});

test("an Android phone without Google's services takes its most exact provider", async () => {
  const locator = device(true, withoutGoogle);
  androidProviders({ satellites: within(8), network: within(900) });
  expect(await act(() => locator.current.locate())).toMatchObject({ rough: false });
});

test("indoors, with no satellites, it settles for the network's coarse position", async () => {
  jest.useFakeTimers();
  const locator = device(true, withoutGoogle);
  androidProviders({ network: within(900) });
  let locating;
  await act(async () => void (locating = locator.current.locate()));
  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(await locating).toMatchObject({ rough: true });
  expect(locator.current.failed).toBe(false);
});
