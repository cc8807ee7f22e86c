import { useEffect, useState } from "react";
import { uriOfCopy } from "@/services/files";
import { useAppSelector } from "./hooks";
import { imageFolder } from "./outbox.slice";
import { selectOwnerId } from "./session.slice";

/** The outbox's copy of a photo that waits there, since the picker's URI dies with a restart. */
export function useKeptImage(uri: string | null | undefined): string | undefined {
  const ownerId = useAppSelector(selectOwnerId);
  const copy = useAppSelector(
    ({ outbox }) =>
      outbox.jobs.flatMap(({ images }) => images).find((image) => image.uri === uri)?.copy,
  );
  const [found, setFound] = useState<{ of: typeof uri; copyUri: string }>();
  useEffect(() => {
    if (copy)
      void uriOfCopy(imageFolder(ownerId), copy).then((copyUri) => setFound({ of: uri, copyUri }));
  }, [ownerId, copy, uri]);
  return found?.of === uri ? found?.copyUri : undefined;
}
