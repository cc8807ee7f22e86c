const FRAME_ID = "printable-report";
const DOWNLOAD_GRACE_MS = 60_000;

/** expo-print would print the app's own page, so the report gets a frame of its own. */
export async function deliverPrintable(name: string, html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
  });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function deliverFile(
  fileName: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}
