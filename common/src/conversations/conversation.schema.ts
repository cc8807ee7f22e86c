import { z } from "zod";
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  queryNumber,
  textSchema,
} from "../api.schema.ts";
import { fault } from "../faults.ts";
import { photoUrlSchema } from "../uploads/upload.schema.ts";

export const SUBJECT_TYPES = ["listing", "mallItem"] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export const subjectSchema = z.object({ subjectType: z.enum(SUBJECT_TYPES), subjectId: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

export const clientIdSchema = textSchema(1, 100);
export const messageTextSchema = textSchema(1, 2000);
const seqSchema = z.int32().min(0);

export const messageInputSchema = z
  .object({
    /** Chosen by the sender. Sending the same one again gives the same message. */
    clientId: clientIdSchema,
    text: messageTextSchema.nullish(),
    imageUrl: photoUrlSchema.nullish(),
  })
  .refine(({ text, imageUrl }) => Boolean(text ?? imageUrl), {
    path: ["text"],
    message: fault({ en: "Write a message or add an image", zh: "请输入文字或添加图片" }),
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    /** Counts up from 1 in the order of commit. Erased messages leave gaps. */
    seq: z.int(),
    senderId: idSchema,
    clientId: z.string(),
    text: z.string().nullable(),
    imageUrl: z.string().nullable(),
    sentAt: instantSchema,
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  after: queryNumber(seqSchema).default(0),
  limit: pageQuerySchema.shape.limit.unwrap().default(100),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const readMarkSchema = z.object({ seq: seqSchema });

export const blockSchema = z.object({ blocked: z.boolean() });

export const conversationSchema = subjectSchema
  .extend({
    id: idSchema,
    /** The caller, then the other party unless their account was deleted. */
    participantIds: z.array(idSchema),
    /** Null once the other party's account is deleted. */
    peerName: z.string().nullable(),
    /** Never a title that awaits review. Null once its owner's account is deleted. */
    subjectTitle: z.string().nullable(),
    subjectState: z.enum(["live", "inReview", "gone"]),
    /** Whether the caller has blocked the other party. */
    blocked: z.boolean(),
    lastSeq: z.int(),
    lastMessageAt: instantSchema,
    /** The start of the last message; its text is null for an image. */
    lastMessage: z.object({ text: z.string().nullable() }).nullable(),
    /** For each of `participantIds`, how many of the other's messages they have yet to read. */
    unread: z.record(z.string(), z.int()),
  })
  .meta({ id: "Conversation" });
export type Conversation = z.infer<typeof conversationSchema>;

export const unreadTotalSchema = z.object({ total: z.int() });
export type UnreadTotal = z.infer<typeof unreadTotalSchema>;
