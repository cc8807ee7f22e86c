import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, Screen, Segmented, SignedInOnly } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { mallStrings } from "./mall.strings";
import { OwnItems } from "./OwnItems";
import { QuoteList } from "./QuoteList";
import { shopStrings } from "./shop.strings";

const VIEWS = ["items", "received", "sent"] as const;

export function MyShopScreen(): ReactElement {
  const { shop } = useStrings(mallStrings);
  const strings = useStrings(shopStrings);
  const [view, setView] = useState<(typeof VIEWS)[number]>("items");
  const options = VIEWS.map((value) => ({ value, label: strings.views[value] }));
  const mayPublish = useUser() !== null && view === "items";
  return (
    <Screen
      title={shop}
      scroll={false}
      footer={
        mayPublish && (
          <Button
            label={strings.publish}
            icon="add"
            onPress={() => router.push(ROUTES.myShopItem)}
          />
        )
      }
    >
      <SignedInOnly message={strings.signIn}>
        <View className="px-4 pt-3">
          <Segmented label={shop} options={options} value={view} onChange={setView} />
        </View>
        {view === "items" ? <OwnItems /> : <QuoteList side={view} />}
      </SignedInOnly>
    </Screen>
  );
}
