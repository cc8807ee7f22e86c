import type { Page } from "@hotel-invest/common";
import { hotelChoice, type StoredHotel, type UnknownWord } from "@hotel-invest/common/market";
import { Autocomplete, Box, TextField, Typography } from "@mui/material";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useDebouncedEvent } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";

const SEARCH_DELAY_MS = 250;
const GRID = { display: "grid", gridTemplateColumns: { md: "1fr 1fr" }, gap: 2, mt: 2 };

interface FieldProps {
  unknown: UnknownWord;
  meaning: string;
  disabled: boolean;
  onChange(meaning: string): void;
}

function MeaningField({ unknown, meaning, disabled, onChange }: FieldProps): ReactElement {
  const say = useWording();
  const [search, setSearch] = useState("");
  const searchSoon = useDebouncedEvent(setSearch, SEARCH_DELAY_MS);
  const isSearching = unknown.isHotel && search !== "";
  const { data: found } = useQuery({
    queryKey: ["hotel-search", search],
    queryFn: ({ signal }) =>
      api<Page<StoredHotel>>("/admin/hotels", { query: { q: search, limit: 20 }, signal }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  return (
    <Autocomplete
      freeSolo
      openOnFocus
      forcePopupIcon
      slotProps={{ paper: { elevation: 8 } }}
      disabled={disabled}
      options={isSearching ? (found?.items.map(hotelChoice) ?? []) : unknown.choices.map(say)}
      filterOptions={(options) => options}
      inputValue={meaning}
      onInputChange={(event, text, reason) => {
        if (event) onChange(text);
        if (reason === "input" || reason === "clear") searchSoon(text.trim());
      }}
      renderInput={(input) => (
        <TextField
          {...input}
          label={unknown.word}
          placeholder={say(unknown.isHotel ? words.findHotel : words.chooseMeaning)}
          error={!meaning}
          sx={{ m: 0 }}
        />
      )}
    />
  );
}

interface Props {
  asked: UnknownWord[];
  meanings?: Record<string, string>;
  disabled: boolean;
  onChange(meanings: Record<string, string>): void;
}

export function UnknownWords({ asked, meanings, disabled, onChange }: Props): ReactElement | null {
  const say = useWording();
  if (asked.length === 0) return null;
  return (
    <Box>
      <Typography variant="subtitle2" component="h3">
        {say(words.unknownWords)}
      </Typography>
      <Typography variant="body2" color="text.secondary">
        {say(words.unknownWordsHelp)}
      </Typography>
      <Box sx={GRID}>
        {asked.map((unknown) => (
          <MeaningField
            key={unknown.word}
            unknown={unknown}
            meaning={meanings?.[unknown.word] ?? unknown.meaning ?? ""}
            disabled={disabled}
            onChange={(meaning) => onChange({ ...meanings, [unknown.word]: meaning })}
          />
        ))}
      </Box>
    </Box>
  );
}
