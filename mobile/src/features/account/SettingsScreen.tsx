import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListGroup, ListRow, Screen, Section, Segmented, SwitchRow } from "@/components/ui";
import { useRemindersOn } from "@/features/events/useEventReminders";
import { usePasskeysOffered } from "@/features/sign-in/passkeys";
import { LegalLinks } from "@/features/privacy/LegalLinks";
import { useStrings } from "@/i18n";
import { useAppDispatch, useAppSelector, useSignedIn, useUser } from "@/redux/hooks";
import { settingsChanged, type Settings } from "@/redux/settings.slice";
import { ROUTES } from "@/services/routes";
import { accountStrings } from "./account.strings";
import { LeaveAccount } from "./LeaveAccount";
import { PasskeySettings } from "./PasskeySettings";
import { useUnreadBadgeOn } from "./useUnreadBadgeOn";

function DisplaySettings(): ReactElement {
  const strings = useStrings(accountStrings);
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <>
      <Section title={strings.language}>
        <Segmented<Settings["language"]>
          label={strings.language}
          options={[
            { value: "system", label: strings.system },
            { value: "zh", label: "中文" },
            { value: "en", label: "English" },
          ]}
          value={settings.language}
          onChange={(language) => dispatch(settingsChanged({ language }))}
        />
      </Section>
      <Section title={strings.appearance}>
        <Segmented
          label={strings.appearance}
          options={(["system", "light", "dark"] as const).map((value) => ({
            value,
            label: strings[value],
          }))}
          value={settings.appearance}
          onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
      </Section>
    </>
  );
}

function NotificationSettings(): ReactElement {
  const strings = useStrings(accountStrings);
  const [remindersOn, setRemindersOn] = useRemindersOn();
  const [badgeOn, setBadgeOn] = useUnreadBadgeOn();
  return (
    <Section title={strings.notifications}>
      <ListGroup>
        <SwitchRow
          label={strings.eventReminders}
          hint={strings.eventRemindersHint}
          value={remindersOn}
          onChange={setRemindersOn}
        />
        <SwitchRow
          label={strings.unreadBadge}
          hint={strings.unreadBadgeHint}
          value={badgeOn}
          onChange={setBadgeOn}
        />
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const strings = useStrings(accountStrings);
  const user = useUser();
  const signedIn = useSignedIn();
  const passkeysOffered = usePasskeysOffered();
  return (
    <Screen title={strings.settings}>
      {user && (
        <ListGroup>
          <ListRow
            icon="person-outline"
            title={strings.profile}
            subtitle={strings.profileHint}
            onPress={() => router.push(ROUTES.profile)}
          />
        </ListGroup>
      )}
      <DisplaySettings />
      {user && <NotificationSettings />}
      {signedIn && passkeysOffered && <PasskeySettings />}
      {user && <LeaveAccount user={user} />}
      <LegalLinks />
    </Screen>
  );
}
