import type { AbuseCase } from "@hotel-invest/common/listings";
import { Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { Link } from "react-admin";
import { useWording } from "../../language.ts";

/** The reported user's latest messages, under a link to the page where they can be suspended. */
export function ReportedChat({ conversation }: Pick<AbuseCase, "conversation">): ReactElement {
  const say = useWording();
  if (!conversation) {
    return (
      <Typography color="text.secondary">
        {say({
          en: "The reported user has deleted their account.",
          zh: "被举报的用户已注销账号。",
        })}
      </Typography>
    );
  }
  const { userId, userName, messages } = conversation;
  return (
    <Stack spacing={1}>
      <Link to={`/users/${userId}/show`}>
        {say({ en: `Messages from ${userName}`, zh: `${userName} 发送的消息` })}
      </Link>
      {messages.map(({ id, text, imageUrl }) => (
        <Typography key={id} sx={{ whiteSpace: "pre-wrap", overflowWrap: "anywhere" }}>
          {imageUrl && <img src={imageUrl} alt={say({ en: "Image", zh: "图片" })} height={120} />}
          {text}
        </Typography>
      ))}
    </Stack>
  );
}
