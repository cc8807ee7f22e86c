import type { Language } from "@hotel-invest/common";
import type { SagaIterator } from "redux-saga";
import { select, takeEvery } from "redux-saga/effects";
import { toast } from "@/components/ui";
import { signedOut } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import { accountStrings } from "./account.strings";

/** Says why the phone was wiped, whichever device deleted the account. */
export function* accountSaga(): SagaIterator {
  yield takeEvery(signedOut.match, function* ({ payload }): SagaIterator {
    const language: Language = yield select(selectLanguage);
    if (payload.accountDeleted) toast(accountStrings[language].deleted);
  });
}
