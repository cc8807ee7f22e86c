import { pathPart, type Page } from "@hotel-invest/common";
import type { Favourite, FavouriteTarget, FavouriteType } from "@hotel-invest/common/favourites";
import { api, cursorPaging } from "@/redux/api";

export const keyOf = ({ targetType, targetId }: FavouriteTarget): string =>
  `${targetType}/${targetId}`;

const favouritesApi = api.enhanceEndpoints({ addTagTypes: ["Favourites"] }).injectEndpoints({
  endpoints: (build) => ({
    favourites: build.infiniteQuery<Page<Favourite>, FavouriteType, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: targetType, pageParam: cursor }) => ({
        url: "/favourites",
        params: { targetType, cursor },
      }),
      providesTags: ["Favourites"],
    }),
    favouriteKeys: build.query<string[], undefined>({
      query: () => "/favourites/keys",
      transformResponse: ({ items }: Page<FavouriteTarget>) => items.map(keyOf),
      providesTags: ["Favourites"],
    }),
    setFavourite: build.mutation<unknown, { target: FavouriteTarget; wanted: boolean }>({
      query: ({ target, wanted }) =>
        wanted
          ? { url: "/favourites", method: "POST", data: target }
          : {
              url: `/favourites/${pathPart(target.targetType)}/${pathPart(target.targetId)}`,
              method: "DELETE",
            },
      onQueryStarted({ target, wanted }, { dispatch, queryFulfilled }): void {
        const key = keyOf(target);
        const shown = dispatch(
          favouritesApi.util.updateQueryData("favouriteKeys", undefined, (keys) =>
            wanted ? [...keys, key] : keys.filter((other) => other !== key),
          ),
        );
        queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ["Favourites"],
    }),
  }),
});

export const { useFavouritesInfiniteQuery, useFavouriteKeysQuery, useSetFavouriteMutation } =
  favouritesApi;
