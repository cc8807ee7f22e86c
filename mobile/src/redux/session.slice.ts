import type { User } from "@hotel-invest/common/accounts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Session {
  /** Null beside a user once the server has refused it. What they typed and stored stays. */
  token: string | null;
  user: User | null;
}

export const GUEST = "guest";
const initialState: Session = { token: null, user: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<{ token: string; user: User }>) {
      state.token = payload.token;
      state.user = payload.user;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.token !== null && state.user?.id === payload.id) state.user = payload;
    },
    /** The account may have been deleted, so its contact details go. Signing in brings them back. */
    tokenRefused(state) {
      state.token = null;
      if (state.user) Object.assign(state.user, { phone: null, email: null });
    },
    /** Everything that is stored for `ownerId` is wiped on this action. */
    signedOut(state, { payload }: PayloadAction<{ ownerId: string; accountDeleted?: boolean }>) {
      if (state.user?.id === payload.ownerId) Object.assign(state, initialState);
    },
  },
  selectors: {
    /** Whose storage is in use. */
    selectOwnerId: (session) => session.user?.id ?? GUEST,
    selectSignedIn: (session) => session.token !== null,
  },
});

export const { signedIn, signedOut, tokenRefused, userUpdated } = sessionSlice.actions;
export const { selectOwnerId, selectSignedIn } = sessionSlice.selectors;
