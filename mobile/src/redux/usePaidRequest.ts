import type { ApiFailure } from "@/services/failure";
import { newId } from "@/services/ids";
import { storeValue, useAppDispatch } from "./hooks";
import { selectOwnerId } from "./session.slice";
import type { AppThunk } from "./state";
import { selectValue } from "./values.slice";

type Send<Reply> = (key: string) => Promise<Reply>;

/** The server holds nothing under the key: it sold nothing, or what it sold has been deleted. */
const NOTHING_HELD = [400, 402, 404, 422];

export const sendOnce =
  <Reply>(name: string, request: object, send: Send<Reply>): AppThunk<Promise<Reply>> =>
  async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const slot = `paidRequest.${name}.${JSON.stringify(request)}`;
    const key = (selectValue(getState(), ownerId, slot) as string | undefined) ?? newId();
    const forget = (): Promise<void> => dispatch(storeValue(ownerId, slot, undefined));
    await dispatch(storeValue(ownerId, slot, key));
    const reply = await send(key).catch(async (failure: ApiFailure) => {
      if (NOTHING_HELD.includes(failure.status)) await forget();
      throw failure;
    });
    await forget();
    return reply;
  };

/**
 * Gives each paid request its Idempotency-Key. The key is on disk before the request leaves and stays
 * until it is answered, so asking again after a lost reply, or a restart, is not charged again.
 */
export function usePaidRequest(
  name: string,
): <Reply>(request: object, send: Send<Reply>) => Promise<Reply> {
  const dispatch = useAppDispatch();
  return (request, send) => dispatch(sendOnce(name, request, send));
}
