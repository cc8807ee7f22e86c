import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchApp, rememberSession } from "@/test/app";
import { signUp } from "@/test/backend";
import { disk } from "@/test/disk";
import { network } from "@/test/network";

const balance = (credits) =>
  waitFor(() =>
    expect(screen.getByTestId("credits-left")).toHaveTextContent(`Credits left${credits}`),
  );

async function payAndClose({ unsent }) {
  const user = await signUp();
  rememberSession(user.session);
  const { close } = await launchApp("/membership");
  const { reached } = network.stall("/entitlements/confirm", { unsent });
  fireEvent.press(await screen.findByTestId("buy-credit-10"));
  fireEvent.press(await screen.findByText("Pay"));
  await screen.findByText(/as soon as the server confirms/);
  await act(() => reached);
  await balance(0);
  await close();
  return user;
}

test.each([
  ["before the server hears of it", true],
  ["before the server's answer arrives", false],
])("field case Purchase: closing the app %s credits once, on relaunch", async (_, unsent) => {
  const { client } = await payAndClose({ unsent });
  const { store } = await launchApp("/membership");
  await balance(10);
  await waitFor(() => expect(store.getState().receipts.held).toEqual([]));
  expect((await client.get("/entitlements/history")).data.items).toMatchObject([{ change: 10 }]);
});

test("an unconfirmed receipt is not for the next person on the phone to confirm or restore", async () => {
  const buyer = await payAndClose({ unsent: true });
  rememberSession((await signUp()).session);
  const { close } = await launchApp("/membership");
  fireEvent.press(await screen.findByText("Restore purchases"));
  await screen.findByText("Nothing to restore");
  await balance(0);
  await close();

  rememberSession(buyer.session);
  await launchApp("/membership");
  await balance(10);
});

test("Restore recovers a purchase whose receipt the app never stored", async () => {
  await payAndClose({ unsent: true });
  disk.delete("persist:receipts");
  await launchApp("/membership");
  fireEvent.press(await screen.findByText("Restore purchases"));
  await balance(10);
});
