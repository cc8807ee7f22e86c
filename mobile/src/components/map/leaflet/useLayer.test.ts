import { renderHook } from "@testing-library/react-native";
import { useLayer } from "./useLayer";

test("a copy of the same props leaves a layer alone, and a change replaces it", () => {
  const [map, remove] = [{}, jest.fn()];
  const draw = jest.fn(() => ({ addTo: () => ({ remove }) }));
  const { rerender } = renderHook(({ lat }) => useLayer(map, draw, [{ lat }], { ink: "teal" }), {
    initialProps: { lat: 31 },
  });
  rerender({ lat: 31 });
  expect([draw.mock.calls.length, remove.mock.calls.length]).toEqual([1, 0]);
  rerender({ lat: 32 });
  expect([draw.mock.calls.length, remove.mock.calls.length]).toEqual([2, 1]);
});
