/** Playwright's `test`, with a backend, users, and checks that hold for every page. */
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
  type WorkerFixture,
} from "@playwright/test";
import type { TestStorage } from "../../server/src/test/storage.ts";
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

function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith("http") && url.origin !== origin)
      faults.push(`Request to another host: ${url}`);
  });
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

/** A server for all the tests of a worker: on the sample, or on the database that `fill` makes. */
export const backendFixture = (
  fill?: () => Promise<TestStorage>,
): [WorkerFixture<Backend, object>, { scope: "worker"; timeout: number }] => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async ({}, use) => {
    const backend = await startBackend(await fill?.());
    await use(backend);
    await backend.stop();
  },
  { scope: "worker", timeout: 600_000 },
];

export const test = base.extend<Fixtures, { backend: Backend; operator: TestUser }>({
  backend: backendFixture(),
  operator: [
    async ({ backend }, use) => use(await backend.signUp({ email: "operator@example.com" })),
    { scope: "worker" },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      watch(context, baseURL!, faults);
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
      watch(context, backend.url, faults);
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
