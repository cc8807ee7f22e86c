/** Playwright's `test`, with a backend, users, and checks that hold for every page. */
import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { newEmail, startBackend, type Backend, type Grants, type TestUser } from "./backend.ts";

interface Fixtures {
  /** Requests to other hosts and errors in the console. A test must leave none. */
  faults: string[];
  signIn(grants?: Grants): Promise<TestUser>;
  openAs(user?: TestUser): Promise<Page>;
  completeSignIn(email?: string): Promise<void>;
}

// Chromium logs every refused or failed request, and the app is meant to meet those.
const EXPECTED = /^Failed to load resource/;

async function watch(context: BrowserContext, origin: string, faults: string[]) {
  await context.route(
    (url) =>
      url.protocol.startsWith("http") &&
      url.port + url.hostname !== new URL(origin).port + "localhost",
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on("weberror", (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error" && !EXPECTED.test(message.text())) faults.push(message.text());
  });
}

/** Only the first load gets the session, so that signing out lasts. */
async function startSignedIn(context: BrowserContext, { token, user }: TestUser) {
  const stored = JSON.stringify({ token: JSON.stringify(token), user: JSON.stringify(user) });
  await context.addInitScript(
    ([session, mark]) => {
      if (!location.protocol.startsWith("http") || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, "1");
      localStorage.setItem("persist:session", session);
    },
    [stored, `seeded:${token.slice(0, 8)}`],
  );
}

export const test = base.extend<Fixtures, { backend: Backend; operator: TestUser }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: "worker", timeout: 600_000 },
  ],
  operator: [
    async ({ backend }, use) => use(await backend.signUp({ email: "operator@example.com" })),
    { scope: "worker" },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
  faults: [
    async ({ context, backend }, use) => {
      const faults: string[] = [];
      await watch(context, backend.url, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  signIn: ({ context, backend }, use) =>
    use(async (grants) => {
      const user = await backend.signUp(grants);
      await startSignedIn(context, user);
      return user;
    }),
  async openAs({ browser, backend, faults }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      await watch(context, backend.url, faults);
      if (user) await startSignedIn(context, user);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  completeSignIn: ({ page, backend }, use) =>
    use(async (email = newEmail()) => {
      await page.getByTestId("sign-in-address").fill(email);
      await page.getByTestId("sign-in-send").click();
      await page.getByTestId("sign-in-code").fill(await backend.codeFor(email));
      await expect(page.getByTestId("sign-in-code")).toHaveCount(0);
    }),
});

export { expect };
