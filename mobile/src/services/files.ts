/** Each user's documents, one file each. The web twin keeps them in IndexedDB. */
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

export interface Folder {
  ownerId: string;
  collection: string;
}

const DRAFT = ".draft";

const directoryOf = ({ ownerId, collection }: Folder): Directory =>
  new Directory(Paths.document, "users", ownerId, collection);
const fileOf = (folder: Folder, name: string): File => new File(directoryOf(folder), name);

export async function readDocument(folder: Folder, id: string): Promise<unknown> {
  const file = fileOf(folder, id);
  return file.exists ? JSON.parse(await file.text()) : undefined;
}

export async function writeDocument(folder: Folder, id: string, value: unknown): Promise<void> {
  directoryOf(folder).create({ intermediates: true, idempotent: true });
  // Renamed into place, so that closing the app midway leaves no half of a file.
  const draft = fileOf(folder, id + DRAFT);
  draft.write(JSON.stringify(value));
  await draft.move(fileOf(folder, id), { overwrite: true });
}

export const readLocalFile = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

export async function keepCopy(folder: Folder, id: string, uri: string): Promise<void> {
  directoryOf(folder).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(fileOf(folder, id));
}

export const readCopy = (folder: Folder, id: string): Promise<ArrayBuffer> =>
  fileOf(folder, id).arrayBuffer();

/** A URI by which an image can show the copy. */
export const uriOfCopy = async (folder: Folder, id: string): Promise<string> =>
  fileOf(folder, id).uri;

export async function removeDocument(folder: Folder, id: string): Promise<void> {
  const file = fileOf(folder, id);
  if (file.exists) file.delete();
}

export async function documentIds(folder: Folder): Promise<string[]> {
  const directory = directoryOf(folder);
  const names = directory.exists ? directory.list().map(({ name }) => name) : [];
  return names.filter((name) => !name.endsWith(DRAFT));
}

const exportsFolder = (): Directory => new Directory(Paths.cache, "exports");

/** For a file that is shared. It must outlast the share sheet, so it goes only at sign-out. */
export function exportFile(name: string): File {
  exportsFolder().create({ idempotent: true });
  return new File(exportsFolder(), name);
}

export async function eraseFiles(ownerId: string): Promise<void> {
  for (const folder of [new Directory(Paths.document, "users", ownerId), exportsFolder()]) {
    if (folder.exists) folder.delete();
  }
  await Image.clearDiskCache();
}
