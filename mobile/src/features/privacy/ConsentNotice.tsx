import { usePathname } from "expo-router";
import { useState, type ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Icon, ListRow, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { ThemeRoot } from "@/theme";
import { LegalLinks } from "./LegalLinks";
import { privacyStrings } from "./privacy.strings";
import { useConsent } from "./useConsent";

const USES = [
  ["account", "person-outline"],
  ["position", "location-outline"],
  ["content", "images-outline"],
] as const;

/** Where personal data is first given. Someone who declined is asked again there. */
const COLLECTING: string[] = [ROUTES.signIn, ROUTES.evaluate, ROUTES.evaluateSite];

export function ConsentNotice(): ReactElement | null {
  const strings = useStrings(privacyStrings);
  const { top, bottom } = useSafeAreaInsets();
  const { needed, agree } = useConsent();
  const [declined, setDeclined] = useState(false);
  const collecting = COLLECTING.includes(usePathname());
  if (!needed || (declined && !collecting)) return null;
  function decline(): void {
    setDeclined(true);
    if (collecting) goBack();
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={strings.title}
      onRequestClose={decline}
    >
      <ThemeRoot className="flex-1 items-center bg-background">
        <View className="w-full max-w-md flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
          <ScrollView
            className="border-b border-border web:outline-none"
            contentContainerClassName="grow justify-center gap-3 p-6"
          >
            <Icon name="shield-checkmark-outline" color="primary" size={44} />
            <Text variant="title" role="heading">
              {strings.title}
            </Text>
            <Text tone="muted">{strings.intro}</Text>
            {USES.map(([use, icon]) => (
              <ListRow
                key={use}
                icon={icon}
                title={strings.uses[use][0]}
                subtitle={strings.uses[use][1]}
                className="px-0"
              />
            ))}
          </ScrollView>
          <View className="gap-2 px-6 pb-4">
            <LegalLinks />
            <Button label={strings.agree} onPress={agree} />
            <Button label={strings.decline} variant="outline" onPress={decline} />
          </View>
        </View>
      </ThemeRoot>
    </Modal>
  );
}
