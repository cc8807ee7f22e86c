import { boundsAround } from "@hotel-invest/common";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Text } from "@/components/ui";
import { launchApp } from "@/test/app";
import { MapView } from "./MapView";

const mockAnimate = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function StandIn({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: StandIn,
    Marker: (props) => <View testID="marker" {...props} />,
    Polygon: (props) => <View testID="polygon" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});
jest.mock("./leaflet/LeafletMap", () => {
  const { View } = require("react-native");
  return { __esModule: true, default: (props) => <View testID="leaflet-map" {...props} /> };
});

const PIN = { lat: 31.24, lng: 121.49 };
const FOCUS = boundsAround(PIN, 3);

async function showMap(props = {}) {
  const Page = () => (
    <>
      <Text role="heading">Map</Text>
      <MapView label="Map" focus={FOCUS} pin={PIN} radiusKm={3} {...props} />
    </>
  );
  await launchApp("/map", { map: Page });
}

async function showNativeMap(props = {}) {
  await showMap(props);
  const map = () => screen.getByTestId("native-map");
  fireEvent(map(), "layout", { nativeEvent: { layout: { width: 400, height: 600 } } });
  fireEvent(map(), "mapReady");
  return map;
}

const tapAt = (latitude: number, longitude: number, action = "press") => ({
  nativeEvent: { action, coordinate: { latitude, longitude } },
});

afterEach(() => mockAnimate.mockClear());

test("the native map draws the pin and its circle where they are, and moves to them", async () => {
  await showNativeMap();
  const center = { latitude: 31.24, longitude: 121.49 };
  expect(screen.getByTestId("map-pin").props.coordinate).toEqual(center);
  expect(screen.getByTestId("circle").props).toMatchObject({ center, radius: 3000 });
  await waitFor(() => expect(mockAnimate).toHaveBeenCalledTimes(1));
  expect(mockAnimate.mock.calls[0][0].latitudeDelta).toBeCloseTo(FOCUS.north - FOCUS.south);
});

test("a tap goes to the dot or marker under it, or else to the map", async () => {
  const [onPressMap, onPressItem] = [jest.fn(), jest.fn()];
  const map = await showNativeMap({
    onPressMap,
    onPressItem,
    dots: [{ id: "hotel", lat: 31.25, lng: 121.49, color: "chart-1" }],
    markers: [{ id: "cluster", lat: 31.23, lng: 121.49, text: "<b>12</b>", shape: "count" }],
  });
  fireEvent(map(), "press", tapAt(31.2505, 121.49));
  fireEvent(map(), "press", tapAt(31.26, 121.49));
  fireEvent.press(screen.getByText("<b>12</b>"));
  fireEvent(map(), "press", tapAt(31.23, 121.49, "marker-press"));
  expect(onPressItem.mock.calls).toEqual([["hotel"], ["cluster"]]);
  expect(onPressMap.mock.calls).toEqual([[{ lat: 31.26, lng: 121.49 }]]);
});

test("the native map mounts a limited number of dots, and those in view once it is closer", async () => {
  const dots = Array.from({ length: 2000 }, (_, at) => ({
    id: `${at}`,
    lat: PIN.lat + at / 1e5,
    lng: PIN.lng,
    color: "chart-1",
  }));
  const map = await showNativeMap({
    dots,
    radiusKm: null,
    captions: [{ ...dots[1500], text: "全季 ¥420" }],
  });
  const latitudes = () => screen.getAllByTestId("circle").map(({ props }) => props.center.latitude);
  expect(latitudes()).toHaveLength(201);
  expect(screen.getByText("全季 ¥420")).toBeTruthy();
  const { lat: latitude, lng: longitude } = dots[1999];
  fireEvent(map(), "regionChangeComplete", {
    latitude,
    longitude,
    latitudeDelta: 0.002,
    longitudeDelta: 0.002,
  });
  expect(latitudes()).toContain(latitude);
});

test("the native map's region is reported as bounds and a web zoom", async () => {
  const onViewport = jest.fn();
  const map = await showNativeMap({ onViewport });
  const longitudeDelta = (360 / 2 ** 10) * (400 / 256);
  fireEvent(map(), "regionChangeComplete", {
    latitude: 31,
    longitude: 121,
    latitudeDelta: 1,
    longitudeDelta,
  });
  expect(onViewport).toHaveBeenCalledWith({
    zoom: 10,
    bounds: {
      south: 30.5,
      north: 31.5,
      west: 121 - longitudeDelta / 2,
      east: 121 + longitudeDelta / 2,
    },
  });
});

test("field case Map: Android with no Google key draws its own map from the backend", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await showMap();
  const map = () => screen.getByTestId("leaflet-map");
  fireEvent(map(), "viewport", { bounds: FOCUS, zoom: 13 });
  await waitFor(() =>
    expect(map().props.sheet?.labels.map(({ name }) => name)).toContain("黄浦区"),
  );
  expect(screen.queryByTestId("native-map")).toBeNull();
  platform.restore();
});
