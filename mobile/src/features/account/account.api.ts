import { pathPart, type Page } from "@hotel-invest/common";
import type { Passkey, Profile, User } from "@hotel-invest/common/accounts";
import { api } from "@/redux/api";

const accountApi = api.enhanceEndpoints({ addTagTypes: ["Me"] }).injectEndpoints({
  endpoints: (build) => ({
    me: build.query<User, undefined>({
      query: () => ({ url: "/me", offline: false }),
      providesTags: ["Me"],
    }),
    saveProfile: build.mutation<User, Profile>({
      query: (data) => ({ url: "/me", method: "PATCH", data }),
      invalidatesTags: ["Me"],
    }),
    deleteAccount: build.mutation<unknown, undefined>({
      query: () => ({ url: "/me", method: "DELETE" }),
    }),
    passkeys: build.query<Page<Passkey>, undefined>({ query: () => "/me/passkeys" }),
    removePasskey: build.mutation<unknown, string>({
      query: (id) => ({ url: `/me/passkeys/${pathPart(id)}`, method: "DELETE" }),
    }),
  }),
});

export const {
  useMeQuery,
  useSaveProfileMutation,
  useDeleteAccountMutation,
  usePasskeysQuery,
  useRemovePasskeyMutation,
} = accountApi;
