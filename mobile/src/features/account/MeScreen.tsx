import type { User } from "@hotel-invest/common/accounts";
import { router, type Href } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Text,
  Touchable,
} from "@/components/ui";
import { HeldReceipts } from "@/features/membership/HeldReceipts";
import { Holdings } from "@/features/membership/Holdings";
import { useStrings } from "@/i18n";
import { useCityName } from "@/redux/cities.api";
import { useRequireSignIn } from "@/redux/gates";
import { useAppDispatch, useSignedIn, useUser } from "@/redux/hooks";
import { userUpdated } from "@/redux/session.slice";
import { openMembership, openSignIn } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { useMeQuery } from "./account.api";
import { accountStrings } from "./account.strings";

const LINKS = [
  { path: "/reports", icon: "document-text-outline" },
  { path: "/favourites", icon: "heart-outline" },
  { path: "/scenarios", icon: "calculator-outline" },
  { path: "/my-listings", icon: "business-outline" },
  { path: "/my-shop", icon: "storefront-outline" },
] as const;

function Identity({ user }: { user: User }): ReactElement {
  const strings = useStrings(accountStrings);
  const cityName = useCityName();
  const about = [...user.roles.map((role) => strings.roleNames[role]), cityName(user.city)];
  return (
    <Touchable className="flex-row items-center gap-3" onPress={() => router.push(ROUTES.profile)}>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
        <Text variant="title" tone="primary" aria-hidden>
          {[...user.displayName][0]}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="title" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption">{about.filter(Boolean).join(" · ")}</Text>
      </View>
      <Icon name="chevron-forward" color="muted-foreground" size={18} />
    </Touchable>
  );
}

function Account({ user }: { user: User }): ReactElement {
  const strings = useStrings(accountStrings);
  const dispatch = useAppDispatch();
  const signedIn = useSignedIn();
  // The profile may have been changed on another device.
  const { currentData: fresh } = useMeQuery(undefined, { skip: !signedIn });
  useEffect(() => {
    if (fresh) dispatch(userUpdated(fresh));
  }, [dispatch, fresh]);
  return (
    <>
      <Identity user={user} />
      {signedIn ? (
        <Holdings
          action={
            <Button label={strings.buyCredits} size="small" onPress={() => openMembership()} />
          }
        />
      ) : (
        <Notice
          tone="warning"
          message={strings.sessionEnded}
          action={{ label: strings.signIn, onPress: () => openSignIn() }}
        />
      )}
      <HeldReceipts />
    </>
  );
}

export function MeScreen(): ReactElement {
  const strings = useStrings(accountStrings);
  const user = useUser();
  const requireSignIn = useRequireSignIn();
  // After a session has ended, what is saved on the phone stays readable without signing in.
  const open = (path: Href): void =>
    user ? router.push(path) : requireSignIn(() => router.push(path));
  return (
    <Screen tab title={strings.me}>
      {user ? (
        <Account user={user} />
      ) : (
        <Card>
          <View className="gap-1">
            <Text variant="heading">{strings.guestTitle}</Text>
            <Text tone="muted">{strings.guestHint}</Text>
          </View>
          <Button label={strings.signIn} onPress={() => openSignIn()} />
        </Card>
      )}
      <ListGroup>
        {LINKS.map(({ path, icon }) => (
          <ListRow key={path} icon={icon} title={strings.links[path]} onPress={() => open(path)} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title={strings.membership}
          onPress={() => openMembership()}
        />
        <ListRow
          icon="settings-outline"
          title={strings.settings}
          onPress={() => router.push(ROUTES.settings)}
        />
      </ListGroup>
    </Screen>
  );
}
