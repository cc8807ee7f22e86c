/** An invented investor's quote request and chat. It loads after the mall and the listings. */
import { and, desc, eq } from "drizzle-orm";
import type { Services } from "../../http/services.ts";
import { sampleUser } from "../accounts/accounts.sample.ts";
import { openConversation } from "./conversations.service.ts";
import { appendMessage } from "./messages.service.ts";
import { isLive, listings } from "../listings/listings.table.ts";
import { isOnSale } from "../mall/mall.service.ts";
import { mallItems } from "../mall/mall.table.ts";
import { requestQuote } from "./quotes.service.ts";

const DIALOGUE = [
  "（示例对话）您好，这个项目还在吗？证照是否齐全？",
  "还在，消防和特种行业许可都齐全。",
  "方便的话，想先看看近一年的营业报表。",
  "可以，您到店时一起核对系统数据。",
];

export async function loadSampleEnquiries({ db }: Services): Promise<void> {
  const investorId = await sampleUser(db, "investor", "李女士", "investor");
  const [item] = await db
    .select()
    .from(mallItems)
    .where(and(isOnSale, eq(mallItems.category, "linen")))
    .orderBy(desc(mallItems.updatedAt))
    .limit(1);
  const request = {
    itemId: item.id,
    note: "（示例询价）白色，1.8 米床，下月底前送到上海。",
    quantity: 200,
  };
  await requestQuote(db, investorId, request, "zh");

  const [listing] = await db
    .select()
    .from(listings)
    .where(isLive)
    .orderBy(desc(listings.updatedAt))
    .limit(1);
  await db.transaction(async (tx) => {
    const conversationId = await openConversation(tx, investorId, {
      subjectType: "listing",
      subjectId: listing.id,
    });
    for (const [turn, text] of DIALOGUE.entries()) {
      const userId = turn % 2 ? listing.ownerId : investorId;
      await appendMessage(tx, { conversationId, userId }, { clientId: `sample-${turn}`, text });
    }
  });
}
