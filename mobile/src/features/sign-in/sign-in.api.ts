import type {
  CodeRequest,
  CodeSent,
  CodeVerification,
  Session,
} from "@hotel-invest/common/accounts";
import { api } from "@/redux/api";

export const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeSent, CodeRequest>({
      query: (data) => ({ url: "/auth/code", method: "POST", data }),
    }),
    verifyCode: build.mutation<Session, CodeVerification>({
      query: (data) => ({ url: "/auth/verify", method: "POST", data }),
    }),
  }),
});
