import type { Conversation } from "@hotel-invest/common/conversations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { chatStrings } from "./chat.strings";
import { formatWhen } from "./chat.utils";
import { useChatOutbox } from "./useSending";

export const SUBJECTS = {
  listing: { icon: "business-outline", path: ROUTES.listing },
  mallItem: { icon: "storefront-outline", path: ROUTES.mallItem },
} as const;

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const strings = useStrings(chatStrings);
  const language = useLanguage();
  const { id, subjectType, subjectTitle, subjectState, peerName, lastMessage } = conversation;
  const unsent = useChatOutbox(id).jobs.at(-1)?.request.data;
  const unread = conversation.unread[conversation.participantIds[0]];
  const last = unsent ?? lastMessage;
  const subject = [subjectState === "gone" && strings.gone[subjectType], subjectTitle];
  return (
    <Touchable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => router.push(ROUTES.chat(id))}
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
        <Icon name={SUBJECTS[subjectType].icon} size={22} color="primary" />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text className="flex-1 font-semibold" numberOfLines={1}>
            {peerName ?? strings.deletedUser}
          </Text>
          <Text variant="caption">{formatWhen(conversation.lastMessageAt, language, "day")}</Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {subject.filter(Boolean).join(" · ")}
        </Text>
        <View className="flex-row items-center gap-2">
          {unsent && (
            <Text variant="label" tone="warning">
              {strings.notSent}
            </Text>
          )}
          <Text
            variant="label"
            tone={unread > 0 ? "default" : "muted"}
            className="flex-1 font-normal"
            numberOfLines={1}
          >
            {last ? (last.text ?? `[${strings.image}]`) : strings.noMessages}
          </Text>
          {unread > 0 && (
            <View
              role="img"
              aria-label={strings.unread(unread)}
              className="min-w-5 rounded-full bg-destructive px-1.5 py-px"
            >
              <Text variant="caption" className="text-center font-semibold text-background">
                {unread > 99 ? "99+" : unread}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
