import { TOWELS } from "../server/src/test/content.ts";
import { liveListing, submitListing } from "../server/src/test/listings.ts";
import { answer, button, loseReply, sendMessage } from "./support/controls.ts";
import { textbox } from "./support/listings.ts";
import { expect, test } from "./support/test.ts";

const TYPED = "Typed before it ended";

/** Each gives the screen, a field and the button that saves. */
const FORMS = {
  profile: async () => ["/profile", "Name", "Save"],
  async listing(user) {
    const { id } = await submitListing(user);
    return [`/publish?id=${id}`, "Title", "Submit for review"];
  },
  async "mall item"(user) {
    const { id } = (await user.post("/mall-items", TOWELS)).body;
    return [`/my-shop/item?id=${id}`, "Title", "Submit for review"];
  },
};

for (const [name, prepare] of Object.entries(FORMS)) {
  test(`the ${name} form keeps its text through a lost session`, async ({
    page,
    context,
    signIn,
    completeSignIn,
  }) => {
    const user = await signIn();
    const [screen, label, save] = await prepare(user);
    await page.goto(screen);
    await textbox(page, label).fill(TYPED);
    await context.setOffline(true);
    await expect(page.getByRole("status").filter({ hasText: /offline/i })).toBeVisible();
    await user.post("/auth/sign-out");
    // Reconnecting fetches everything again, and is refused.
    await context.setOffline(false);
    await completeSignIn(user.email);
    await expect(textbox(page, label)).toHaveValue(TYPED);
    const saved = page.waitForResponse((reply) => /PUT|PATCH/.test(reply.request().method()));
    await button(page, save).click();
    expect(await (await saved).text()).toContain(TYPED);
  });
}

async function openChat({ page, backend, operator }, user) {
  const seller = await backend.signUp();
  const { id: subjectId } = await liveListing(seller, operator);
  const { id } = (await user.post("/conversations", { subjectType: "listing", subjectId })).body;
  await seller.post(`/conversations/${id}/messages`, { clientId: "1", text: "A private offer" });
  await page.goto(`/chat/${id}`);
  await expect(page.getByText("A private offer")).toBeVisible();
  return seller;
}

test("a message written after the session ended asks for sign-in, and is then sent", async ({
  page,
  signIn,
  backend,
  operator,
  completeSignIn,
}) => {
  const user = await signIn();
  const seller = await openChat({ page, backend, operator }, user);
  await user.post("/auth/sign-out");
  await expect(page).toHaveURL(/sign-in/);
  await button(page, "Back").click();
  await sendMessage(page, "Still there?");
  await expect(page).toHaveURL(/sign-in/);
  await button(page, "Back").click();
  await button(page, "Sign in to send").click();
  await completeSignIn(user.email);
  await expect.poll(async () => (await seller.get("/me/unread")).body.total).toBe(1);
});

test("an account deleted with its reply lost is wiped from that phone and from another", async ({
  page,
  signIn,
  backend,
  operator,
  openAs,
}) => {
  const user = await signIn();
  const other = await openAs(user);
  await openChat({ page: other, backend, operator }, user);
  await page.goto("/settings");
  await loseReply(page, "DELETE", "/me");
  await button(page, "Delete account").click();
  await answer(page, "Delete for good");
  await Promise.all(
    [page, other].map(async (phone) => {
      await expect(phone.getByText("Your account has been deleted")).toBeVisible();
      await expect
        .poll(() => phone.evaluate("JSON.stringify(localStorage)"))
        .not.toContain(user.id);
    }),
  );
  await expect(other.getByText("A private offer")).toHaveCount(0);
});
