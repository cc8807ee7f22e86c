import { randomUUID } from "node:crypto";
import { testReceipt } from "@hotel-invest/common/accounts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { launchApp, rememberSession } from "@/test/app";
import { signUp } from "@/test/backend";
import { network } from "@/test/network";
import { BILLINGS } from "./billings";
import { testBilling } from "./test-billing";

const balance = (credits) =>
  waitFor(() =>
    expect(screen.getByTestId("credits-left")).toHaveTextContent(`Credits left${credits}`),
  );
const newReceipt = () => testReceipt("credit-10", randomUUID());

/** A store that leaves every purchase pending, and reports sales when the test says so. */
async function launch() {
  const store = {
    ...testBilling,
    purchase: async () => ({ status: "pending" }),
    finish: jest.fn(),
    watch: jest.fn(),
  };
  BILLINGS.test = store;
  rememberSession((await signUp()).session);
  const app = await launchApp("/membership");
  await waitFor(() => expect(store.watch).toHaveBeenCalled());
  const report = (receipt) => act(async () => store.watch.mock.lastCall[0]({ receipt }));
  return { ...app, finish: store.finish, report };
}

/** The test backend takes every receipt as paid. The server's own tests give these answers. */
const answer = (receipt, status, code) =>
  network.meddle("/entitlements/confirm", async (forward, config) => {
    if (!config.data.includes(receipt)) return forward();
    throw new AxiosError(code, "", config, null, { status, data: { code, message: code } });
  });

test("a pending purchase that is paid later, and reported twice, is granted once and then finished", async () => {
  const { finish, report } = await launch();
  fireEvent.press(await screen.findByTestId("buy-credit-10"));
  await screen.findByText(/waiting for approval/);
  const receipt = newReceipt();
  const slow = network.stall("/entitlements/confirm", { unsent: true });
  await report(receipt);
  await slow.reached;
  expect(finish).not.toHaveBeenCalled();
  slow.release();
  await balance(10);
  await report(receipt);
  await waitFor(() => expect(finish.mock.calls).toEqual([[receipt], [receipt]]));
  await balance(10);
});

test("a payment that stays pending holds up no other", async () => {
  const { finish, report } = await launch();
  const [pending, paid] = [newReceipt(), newReceipt()];
  answer(pending, 503, "payment_pending");
  await report(pending);
  await report(paid);
  await balance(10);
  expect(finish.mock.calls).toEqual([[paid]]);
});

test("a receipt that was refused as unpaid is tried again at the next launch", async () => {
  const { report, close } = await launch();
  const receipt = newReceipt();
  answer(receipt, 400, "bad_receipt");
  await report(receipt);
  await screen.findByText("A purchase could not be added");
  await close();
  network.reset();
  await launchApp("/membership");
  await balance(10);
});
