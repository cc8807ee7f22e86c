import type { Strings } from "../section.ts";

export const frameStrings: Strings = {
  signIn: {
    title: { en: "Operator console", zh: "运营后台" },
    contact: { en: "Phone or e-mail", zh: "手机号或邮箱" },
    code: { en: "Code", zh: "验证码" },
    sendCode: { en: "Send code", zh: "获取验证码" },
    sendAgain: { en: "Send a new code", zh: "重新获取验证码" },
    sent: { en: "A six-digit code is on its way.", zh: "6 位验证码已发送。" },
    demo: {
      en: "Test backend: sign in as operator@example.com. The code appears in the server's terminal.",
      zh: "测试后端：请用 operator@example.com 登录，验证码显示在服务器终端中。",
    },
  },
};
