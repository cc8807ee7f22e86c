import type { Strings } from "../../section.ts";

const time = { en: "Time", zh: "时间" };

export const usersStrings: Strings = {
  resources: {
    users: {
      name: { en: "User |||| Users", zh: "用户" },
      page: { show: { en: "%{recordRepresentation}", zh: "%{recordRepresentation}" } },
      search: { en: "Name, phone or e-mail", zh: "昵称、手机号或邮箱" },
      noRows: { en: "None yet.", zh: "暂无记录。" },
      fields: {
        displayName: { en: "Name", zh: "昵称" },
        contact: { en: "Phone or e-mail", zh: "手机号或邮箱" },
        roles: { en: "Roles", zh: "身份" },
        creditsLeft: { en: "Credits", zh: "剩余查询次数" },
        createdAt: { en: "Joined", zh: "注册时间" },
      },
      roles: {
        investor: { en: "Investor", zh: "投资人" },
        owner: { en: "Owner", zh: "业主" },
        supplier: { en: "Supplier", zh: "供应商" },
        operator: { en: "Operator", zh: "运营" },
      },
      passes: {
        member: { en: "Member until", zh: "会员有效期至" },
        districtUnlock: { en: "Unlocked district", zh: "已解锁区县" },
        clientFinderYear: { en: "Client finder until", zh: "企业客户查询有效期至" },
      },
    },
    purchases: {
      name: { en: "Purchases and grants", zh: "购买与发放" },
      grant: { en: "Grant a purchase", zh: "发放权益" },
      grantTo: { en: "Grant to %{name}", zh: "发放给 %{name}" },
      grantNote: {
        en: "For a payment received outside the app. A grant can't be taken back.",
        zh: "用于线下收到的付款。发放后不能撤回。",
      },
      referenceNote: {
        en: "Such as the transfer's number. Each grants once.",
        zh: "如转账流水号，每个凭证只能发放一次。",
      },
      fields: {
        createdAt: time,
        productId: { en: "Product", zh: "产品" },
        quantity: { en: "Quantity", zh: "数量" },
        cityCode: { en: "City", zh: "城市" },
        scope: { en: "District", zh: "区县" },
        reference: { en: "Payment reference", zh: "付款凭证" },
      },
    },
    ledger: {
      name: { en: "Credit ledger", zh: "查询次数明细" },
      fields: {
        createdAt: time,
        reason: { en: "Reason", zh: "原因" },
        change: { en: "Change", zh: "变动" },
      },
    },
  },
};
