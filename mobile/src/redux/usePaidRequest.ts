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
    const earlierKey = selectValue(getState(), ownerId, slot) as string | undefined;
    const key = earlierKey ?? newId();
    const forget = (): Promise<void> => dispatch(storeValue(ownerId, slot, undefined));
    await dispatch(storeValue(ownerId, slot, key));
    try {
      const reply = await send(key);
      await forget();
      return reply;
    } catch (failure) {
      const { status } = failure as ApiFailure;
      if (NOTHING_HELD.includes(status)) await forget();
      if (status === 404 && earlierKey) return dispatch(sendOnce(name, request, send));
      throw failure;
    }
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
