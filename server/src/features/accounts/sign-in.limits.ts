import type { Limit } from "../../http/limits.ts";

const HOUR_SECONDS = 3600;

export const CODE_MINUTES = 5;
export const GUESSES_A_CODE = 5;
export const RESEND_SECONDS = 60;

const NETWORK_BUSY = {
  en: "Too many sign-in attempts from this network. Try again later.",
  zh: "当前网络登录请求过多，请稍后再试。",
};

export const SENDS_FOR_A_CONTACT: Limit[] = [
  {
    name: "codes-a-day",
    max: 10,
    per: "day",
    wording: {
      en: "That is all the codes for today. Try again tomorrow.",
      zh: "今日验证码次数已用完，请明天再试。",
    },
  },
  // Aliyun's SMS service refuses a number's sixth code in an hour.
  {
    name: "codes-an-hour",
    max: 5,
    per: HOUR_SECONDS,
    wording: {
      en: "That is five codes in an hour. Try again later.",
      zh: "一小时内最多发送 5 次验证码，请稍后再试。",
    },
  },
  {
    name: "codes-a-minute",
    max: 1,
    per: RESEND_SECONDS,
    wording: {
      en: "A code was just sent. Wait a minute before asking again.",
      zh: "验证码刚刚发送，请一分钟后再试。",
    },
  },
];

// Mobile carriers put many people behind one address.
export const SENDS_FROM_A_NETWORK: Limit = {
  name: "codes-from-network",
  max: 60,
  per: HOUR_SECONDS,
  wording: NETWORK_BUSY,
};

export const CHALLENGES_FOR_A_NETWORK: Limit = {
  name: "passkey-challenges",
  max: 600,
  per: HOUR_SECONDS,
  wording: NETWORK_BUSY,
};

export const WRONG_GUESSES: Limit = {
  name: "wrong-codes",
  max: 20,
  per: "day",
  wording: {
    en: "Too many wrong codes today. Try again tomorrow.",
    zh: "今日验证码错误次数过多，请明天再试。",
  },
};
