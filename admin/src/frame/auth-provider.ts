import type { CodeVerification, Session, User } from "@hotel-invest/common/accounts";
import type { AuthProvider } from "react-admin";
import { api, endsSession, storedToken } from "../api.ts";
import { currentLanguage } from "../language.ts";

const NOT_AN_OPERATOR = {
  en: "This account is not an operator",
  zh: "该账号不是运营账号",
};

async function logout(): Promise<void> {
  // Signing out here must work while the server is down; the token then lapses by itself.
  if (storedToken.read()) await api("/auth/sign-out", { method: "POST" }).catch(() => {});
  storedToken.clear();
}

export const authProvider: AuthProvider = {
  async login(body: CodeVerification) {
    storedToken.write((await api<Session>("/auth/verify", { body })).token);
    await api("/admin/me").catch(async (error: unknown) => {
      await logout();
      throw endsSession(error) ? new Error(NOT_AN_OPERATOR[currentLanguage()]) : error;
    });
  },
  logout,
  async checkAuth() {
    // Without `message: false`, a first visit would be told that its session had ended.
    if (!storedToken.read()) throw Object.assign(new Error(), { message: false });
  },
  async checkError(error: unknown) {
    if (endsSession(error)) throw new Error("ra.notification.logged_out");
  },
  async getIdentity() {
    const { id, email, phone } = await api<User>("/me");
    return { id, fullName: email ?? phone ?? "" };
  },
};
