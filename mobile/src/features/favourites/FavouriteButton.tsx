import type { FavouriteTarget } from "@hotel-invest/common/favourites";
import type { ReactElement } from "react";
import { IconButton, toast, useErrorMessage } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useSignedIn } from "@/redux/hooks";
import { keyOf, useFavouriteKeysQuery, useSetFavouriteMutation } from "./favourites.api";
import { favouriteStrings } from "./favourites.strings";

/** A heart. For a company it reads as Follow. */
export function FavouriteButton(target: FavouriteTarget): ReactElement {
  const strings = useStrings(favouriteStrings);
  const errorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const { currentData: keys } = useFavouriteKeysQuery(undefined, {
    skip: !useSignedIn(),
    // A long list mounts many of these.
    refetchOnMountOrArgChange: 300,
  });
  const [setFavourite] = useSetFavouriteMutation();
  const chosen = keys?.includes(keyOf(target)) ?? false;
  const [add, remove] =
    target.targetType === "company"
      ? [strings.follow, strings.unfollow]
      : [strings.favourite, strings.unfavourite];

  async function toggle(): Promise<void> {
    const { error } = await setFavourite({ target, wanted: !chosen });
    if (error) toast(errorMessage(error));
  }

  return (
    <IconButton
      icon={chosen ? "heart" : "heart-outline"}
      color={chosen ? "primary" : "foreground"}
      label={chosen ? remove : add}
      onPress={() => requireSignIn(toggle)}
    />
  );
}
