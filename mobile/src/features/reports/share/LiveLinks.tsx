import type { MemoLink } from "@hotel-invest/common/memo-links";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Section,
  useConfirmedAction,
  useErrorMessage,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { useMemoLinksInfiniteQuery, useRevokeMemoLinkMutation } from "./links.api";
import { shareStrings } from "./share.strings";
import { useCopyLink } from "./useCopyLink";

interface LiveLinksProps {
  reportId: string;
  onRevoked(linkId: string): void;
}

function LinkRow({ link, onRevoked }: { link: MemoLink; onRevoked(): void }): ReactElement {
  const [language, strings, copy] = [useLanguage(), useStrings(shareStrings), useCopyLink(link)];
  const [revokeLink, { isLoading }] = useRevokeMemoLinkMutation();
  const revoke = useConfirmedAction()(
    { title: strings.revokeTitle, message: strings.revokeMessage, confirmLabel: strings.revoke },
    () => revokeLink(link.id),
    onRevoked,
  );
  const facts = [
    strings.until(formatDate(link.expiresAt, language, "day")),
    link.notes && strings.withNotes,
    link.photos && strings.withPhotos,
  ];
  return (
    <ListRow
      testID="live-link"
      className="gap-0 pr-1"
      title={formatDate(link.createdAt, language, "dateTime")}
      subtitle={facts.filter(Boolean).join(" · ")}
      trailing={
        <View className="flex-row">
          <IconButton {...copy} />
          <Button {...revoke} variant="ghost" size="small" loading={isLoading} />
        </View>
      }
    />
  );
}

export function LiveLinks({ reportId, onRevoked }: LiveLinksProps): ReactElement | null {
  const [strings, messageOf, online] = [useStrings(shareStrings), useErrorMessage(), useOnline()];
  const { currentData, error, hasNextPage, fetchNextPage } = useMemoLinksInfiniteQuery(reportId);
  const links = currentData?.pages.flatMap(({ items }) => items) ?? [];
  if (links.length === 0) {
    return error && online ? (
      <Notice tone="warning" title={strings.links} message={messageOf(error)} />
    ) : null;
  }
  return (
    <Section title={strings.links}>
      <ListGroup>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} onRevoked={() => onRevoked(link.id)} />
        ))}
        {hasNextPage && (
          <Button
            variant="ghost"
            size="small"
            label={strings.more}
            onPress={() => void fetchNextPage()}
          />
        )}
      </ListGroup>
    </Section>
  );
}
