/** What the outbox and the receipts share: work that is stored first and retried until answered. */
import type { SagaIterator } from "redux-saga";
import { call, delay, race, select, take, type ActionPattern } from "redux-saga/effects";
import { connectionChanged, selectOnline } from "./connection.slice";
import { selectSignedIn, signedIn } from "./session.slice";
import type { AppState } from "./state";

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

interface Queue<Item> {
  /** The current user's oldest item that is still to be sent. */
  selectNext(state: AppState): Item | undefined;
  /** Returns false if the item should be tried again later. */
  attempt(item: Item): SagaIterator<boolean>;
  added: ActionPattern[];
}

/** Works through a queue, one item at a time, whenever someone is signed in and online. */
export function* drain<Item>({ selectNext, attempt, added }: Queue<Item>): SagaIterator {
  const wakers = [...added, signedIn.type, connectionChanged.type] as ActionPattern;
  let pause = FIRST_PAUSE_MS;
  for (;;) {
    const state: AppState = yield select();
    const item = selectSignedIn(state) && selectOnline(state) ? selectNext(state) : undefined;
    if (item === undefined) {
      yield take(wakers);
    } else if (yield call(attempt, item)) {
      pause = FIRST_PAUSE_MS;
    } else {
      yield race([take(wakers), delay(pause)]);
      pause = Math.min(pause * 2, LONGEST_PAUSE_MS);
    }
  }
}

interface Waiters<Outcome> {
  wait(key: string): Promise<Outcome>;
  settle(key: string, outcome: Outcome): void;
  settleAll(outcome: Outcome): void;
}

/** Lets a screen await the first outcome of an item that a saga sends. */
export function createWaiters<Outcome>(): Waiters<Outcome> {
  const waiting = new Map<string, (outcome: Outcome) => void>();
  function settle(key: string, outcome: Outcome): void {
    waiting.get(key)?.(outcome);
    waiting.delete(key);
  }
  return {
    wait: (key) => new Promise((resolve) => waiting.set(key, resolve)),
    settle,
    settleAll: (outcome) => waiting.forEach((_, key) => settle(key, outcome)),
  };
}
