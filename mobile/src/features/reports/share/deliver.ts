/** Hands a finished export to the phone's share sheet. The web twin prints or downloads it. */
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { exportFile } from "@/services/files";

// In points. iOS takes no margin from the document's own style.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function deliverPrintable(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const file = exportFile(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    dialogTitle: name,
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}

export async function deliverFile(
  fileName: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  const file = exportFile(fileName);
  file.write(bytes);
  await shareAsync(file.uri, { dialogTitle: fileName, mimeType });
}
