import type { User } from "@hotel-invest/common/accounts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, confirm, Section, toast, useErrorMessage } from "@/components/ui";
import { selectOwnJobs } from "@/features/outbox/outbox.saga";
import { useStrings } from "@/i18n";
import { refetchAll } from "@/redux/api";
import { useAppDispatch, useAppSelector } from "@/redux/hooks";
import { signedOut } from "@/redux/session.slice";
import { http } from "@/services/http";
import { ROUTES } from "@/services/routes";
import { useDeleteAccountMutation } from "./account.api";
import { accountStrings } from "./account.strings";

/** Signing out and deleting the account. Both wipe what this phone holds for the user. */
export function LeaveAccount({ user }: { user: User }): ReactElement {
  const strings = useStrings(accountStrings);
  const describe = useErrorMessage();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => selectOwnJobs(state).length);
  const [deleteAccount, deletion] = useDeleteAccountMutation();

  function leave(accountDeleted = false): void {
    dispatch(signedOut({ ownerId: user.id, accountDeleted }));
    router.dismissTo(ROUTES.me);
  }

  async function signOut(): Promise<void> {
    const warning = {
      title: strings.unsentTitle,
      message: strings.unsent(unsent),
      destructive: true,
    };
    if (unsent > 0 && !(await confirm({ ...warning, confirmLabel: strings.signOut }))) return;
    // Not awaited: signing out has to work offline too, where the token is erased but not revoked.
    http.post("/auth/sign-out").catch(() => undefined);
    leave();
  }

  async function erase(): Promise<void> {
    const warning = {
      title: strings.deleteTitle,
      message: strings.deleteWarning,
      destructive: true,
    };
    if (!(await confirm({ ...warning, confirmLabel: strings.deleteForGood }))) return;
    const { error } = await deleteAccount(undefined);
    if (!error) return leave(true);
    toast(describe(error));
    // If only the reply was lost, the next answer says that the account is gone.
    dispatch(refetchAll());
  }

  return (
    <Section title={strings.account} hint={user.phone ?? user.email ?? undefined}>
      <Button label={strings.signOut} variant="outline" onPress={signOut} />
      <Button
        label={strings.deleteAccount}
        variant="destructive"
        loading={deletion.isLoading}
        onPress={erase}
      />
    </Section>
  );
}
