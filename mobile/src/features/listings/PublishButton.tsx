import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, type Action } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { ROUTES } from "@/services/routes";
import { listingStrings } from "./listings.strings";

export function usePublishAction(): Action {
  const requireSignIn = useRequireSignIn();
  return {
    label: useStrings(listingStrings).publish,
    onPress: () => requireSignIn(() => router.push(ROUTES.publish)),
  };
}

export function PublishButton(): ReactElement {
  return <Button {...usePublishAction()} icon="add" variant="ghost" size="small" />;
}
