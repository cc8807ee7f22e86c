import { LINK_DAYS, type MemoLink, type SurveyChoices } from "@hotel-invest/common/memo-links";
import { useState, type ReactElement } from "react";
import { Linking, Platform, Share, View } from "react-native";
import { Button, Card, Notice, Segmented, Text, useErrorMessage } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { absoluteUrl } from "@/services/config";
import { useHasUnsentEdits } from "../library/useHasUnsentEdits";
import { useCreateMemoLinkMutation } from "./links.api";
import { shareStrings } from "./share.strings";
import { useCopyLink } from "./useCopyLink";

const DAYS = [7, LINK_DAYS.usual, LINK_DAYS.most];

function MadeLink({ link }: { link: MemoLink }): ReactElement {
  const [language, strings, copy] = [useLanguage(), useStrings(shareStrings), useCopyLink(link)];
  const address = absoluteUrl(link.url);
  return (
    <Card>
      <View>
        <Text variant="heading" role="alert">
          {strings.linkReady}
        </Text>
        <Text variant="caption">{strings.until(formatDate(link.expiresAt, language))}</Text>
      </View>
      <Text
        selectable
        variant="caption"
        tone="default"
        testID="memo-link"
        className="rounded-lg bg-muted p-3"
      >
        {address}
      </Text>
      <Button {...copy} />
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          className="flex-1"
          label={strings.open}
          onPress={() => void Linking.openURL(address)}
        />
        {Platform.OS !== "web" && (
          <Button
            variant="outline"
            className="flex-1"
            label={strings.send}
            onPress={() => void Share.share({ message: address })}
          />
        )}
      </View>
    </Card>
  );
}

export function NewLink({
  reportId,
  chosen,
}: {
  reportId: string;
  chosen: SurveyChoices;
}): ReactElement {
  const [language, strings, messageOf] = [
    useLanguage(),
    useStrings(shareStrings),
    useErrorMessage(),
  ];
  const [online, unsent] = [useOnline(), useHasUnsentEdits(reportId)];
  const [days, setDays] = useState(LINK_DAYS.usual);
  const [create, { data: link, error, isLoading }] = useCreateMemoLinkMutation();
  if (link) return <MadeLink link={link} />;

  const hint = unsent ? strings.saving : strings.linkHint;
  return (
    <Card>
      <Text variant="label">{strings.lasts}</Text>
      <Segmented
        label={strings.lasts}
        options={DAYS.map((value) => ({ value, label: strings.days(value) }))}
        value={days}
        onChange={setDays}
      />
      {error && <Notice tone="destructive" message={messageOf(error)} />}
      <Button
        icon="link-outline"
        label={strings.makeLink}
        loading={isLoading}
        disabled={!online || unsent}
        onPress={() => void create({ reportId, language, days, ...chosen })}
      />
      <Text variant="caption">{online ? hint : strings.offline}</Text>
    </Card>
  );
}
