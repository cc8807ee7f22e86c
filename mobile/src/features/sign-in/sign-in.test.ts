import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { router } from "expo-router";
import { http } from "@/services/http";
import { launchApp, rememberSession } from "@/test/app";
import { codeAfter, LISTING, signUp } from "@/test/backend";
import { network } from "@/test/network";

async function liveListing() {
  const [owner, operator] = [await signUp(), await signUp({ email: "operator@example.com" })];
  const { data: listing } = await owner.client.post("/listings", LISTING);
  await operator.client.post(`/admin/listings/${listing.id}/approve`, { version: listing.version });
  return listing;
}

test("field case Sign-in: five 401s at once on a listing open one sign-in, which returns to it", async () => {
  const [listing, user] = [await liveListing(), await signUp()];
  rememberSession(user.session);
  const { path } = await launchApp(`/listing/${listing.id}`);
  await screen.findAllByText(LISTING.title);

  await user.client.post("/auth/sign-out");
  const calls = Array.from({ length: 5 }, () =>
    http.post("/favourites", { targetType: "listing", targetId: listing.id }),
  );
  const outcomes = await act(() => Promise.allSettled(calls));
  expect(outcomes.map(({ reason }) => reason.status)).toEqual([401, 401, 401, 401, 401]);
  expect(
    await screen.findAllByTestId("sign-in-address", { includeHiddenElements: true }),
  ).toHaveLength(1);

  fireEvent.changeText(screen.getByTestId("sign-in-address"), user.email);
  const code = await codeAfter(user.email, () => {
    fireEvent.press(screen.getByTestId("sign-in-send"));
    return screen.findByTestId("sign-in-code");
  });
  fireEvent.changeText(screen.getByTestId("sign-in-code"), code);
  await waitFor(() => expect(path()).toBe(`/listing/${listing.id}`));
  await screen.findAllByText(LISTING.title);
  expect(router.canGoBack()).toBe(false);
});

test("a wrong code and an expired one each show their error beside the field", async () => {
  const { email, client } = await signUp();
  const { path } = await launchApp("/sign-in");
  fireEvent.changeText(await screen.findByTestId("sign-in-address"), email);
  const code = await codeAfter(email, () => {
    fireEvent.press(screen.getByTestId("sign-in-send"));
    return screen.findByTestId("sign-in-code");
  });
  const wrong = code === "000000" ? "000001" : "000000";
  fireEvent.changeText(screen.getByTestId("sign-in-code"), wrong);
  await screen.findByText("That code is wrong");

  // A code expires with its fifth guess, as it does with its fifth minute.
  for (let guess = 2; guess <= 5; guess++) {
    await client.post("/auth/verify", { email, code: wrong }, { validateStatus: null });
  }
  fireEvent.changeText(screen.getByTestId("sign-in-code"), code);
  await screen.findByText("That code has expired. Ask for a new one.");
  expect(screen.getByTestId("sign-in-code")).toHaveProp("aria-invalid", true);
  expect(path()).toBe("/sign-in");
});

test("a 402 opens Membership at the district that was locked", async () => {
  // This backend has no market data, and a district without data is never locked.
  network.meddle("/indicators", async (forward, config) => {
    const data = { code: "payment_required", message: "Locked" };
    const reply = { ...(await forward()), status: 402, data };
    throw new AxiosError("Locked", "ERR_BAD_REQUEST", config, undefined, reply);
  });
  rememberSession((await signUp()).session);
  await launchApp("/settings");
  await act(() =>
    http
      .get("/indicators", { params: { cityCode: "310000", districtCode: "310115" } })
      .catch(() => undefined),
  );
  await screen.findByLabelText("District: Pudong");
});
