import DownloadOutlined from "@mui/icons-material/DownloadOutlined";
import { Button } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useNotify } from "react-admin";
import { api } from "../../api.ts";

interface Props {
  path: string;
  fileName: string;
  children: ReactNode;
}

/** A plain link can't carry the token, so the file is fetched and then handed to the browser. */
async function download(path: string, fileName: string): Promise<void> {
  const url = URL.createObjectURL(await api<Blob>(path, { responseType: "blob" }));
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

export function DownloadButton({ path, fileName, children }: Props): ReactElement {
  const notify = useNotify();
  const start = (): Promise<void> =>
    download(path, fileName).catch((error: Error) => notify(error.message, { type: "error" }));
  return (
    <Button startIcon={<DownloadOutlined />} onClick={start}>
      {children}
    </Button>
  );
}
