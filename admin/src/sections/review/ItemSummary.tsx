import type { Wording } from "@hotel-invest/common";
import { thumbnailUrl } from "@hotel-invest/common/uploads";
import { Alert, Box, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { ReferenceField, TextField } from "react-admin";
import { useWording } from "../../language.ts";
import { REVIEW_WORDS } from "./review.strings.ts";

export interface ReviewItem {
  id: string;
  ownerId?: string;
  version: number;
  status: string;
  title: string;
  description: string;
  photoUrls: string[];
  rejectReason: string | null;
}

/** A fact without a value is left out. */
export type Fact = [label: Wording, value: ReactNode];

/** All that the public would see of an item. */
export function ItemSummary({ item, facts }: { item: ReviewItem; facts: Fact[] }): ReactElement {
  const say = useWording();
  const owner = item.ownerId ? (
    <ReferenceField record={item} source="ownerId" reference="users" link="show">
      <TextField source="displayName" />
    </ReferenceField>
  ) : null;
  const shown: Fact[] = [
    ...facts,
    [{ en: "Owner", zh: "发布者" }, owner],
    [REVIEW_WORDS.version, item.version],
  ];
  return (
    <Stack spacing={1.5} sx={{ overflowWrap: "anywhere" }}>
      <Typography variant="h6" component="h2">
        {item.title}
      </Typography>
      {item.rejectReason && <Alert severity="warning">{item.rejectReason}</Alert>}
      <Box component="dl" sx={{ display: "flex", flexWrap: "wrap", columnGap: 4, rowGap: 1 }}>
        {shown
          .filter(([, value]) => value !== null)
          .map(([label, value]) => (
            <div key={label.en}>
              <Typography component="dt" variant="caption" color="text.secondary">
                {say(label)}
              </Typography>
              <Typography component="dd">{value}</Typography>
            </div>
          ))}
      </Box>
      <Typography sx={{ whiteSpace: "pre-wrap" }}>{item.description}</Typography>
      <Box sx={{ display: "flex", flexWrap: "wrap", gap: 1 }}>
        {item.photoUrls.map((url, index) => (
          <a key={url} href={url} target="_blank" rel="noreferrer">
            <img
              src={thumbnailUrl(url)}
              alt={`${say(REVIEW_WORDS.photo)} ${index + 1}`}
              height={140}
            />
          </a>
        ))}
      </Box>
    </Stack>
  );
}
