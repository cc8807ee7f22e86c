import type { Wording } from "@hotel-invest/common";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useLogoutIfAccessDenied, useNotify, useRefresh } from "react-admin";
import { useWording } from "../language.ts";

/** A call behind a button. It says how it went, and reloads the page's data either way. */
export function useAction<Input = void, Reply = unknown>(
  call: (input: Input) => Promise<Reply>,
  done: Wording,
): UseMutationResult<Reply, Error, Input> {
  const notify = useNotify();
  const refresh = useRefresh();
  const say = useWording();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return useMutation({
    mutationFn: call,
    onSuccess: () => notify(say(done), { type: "success" }),
    async onError(error) {
      if (!(await logoutIfAccessDenied(error))) notify(error.message, { type: "error" });
    },
    onSettled: refresh,
  });
}
