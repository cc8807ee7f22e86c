/** Each user's documents, one file each. The web twin keeps them in IndexedDB. */
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

export interface Shelf {
  ownerId: string;
  collection: string;
}

const DRAFT = ".draft";

const folderOf = ({ ownerId, collection }: Shelf): Directory =>
  new Directory(Paths.document, "users", ownerId, collection);
const fileOf = (shelf: Shelf, name: string): File => new File(folderOf(shelf), name);

export async function readDocument(shelf: Shelf, id: string): Promise<unknown> {
  const file = fileOf(shelf, id);
  return file.exists ? JSON.parse(await file.text()) : undefined;
}

export async function writeDocument(shelf: Shelf, id: string, value: unknown): Promise<void> {
  folderOf(shelf).create({ intermediates: true, idempotent: true });
  // Renamed into place, so that closing the app midway leaves no half of a file.
  const draft = fileOf(shelf, id + DRAFT);
  draft.write(JSON.stringify(value));
  await draft.move(fileOf(shelf, id), { overwrite: true });
}

export const readLocalFile = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

export async function keepCopy(shelf: Shelf, id: string, uri: string): Promise<void> {
  folderOf(shelf).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(fileOf(shelf, id));
}

export const readCopy = (shelf: Shelf, id: string): Promise<ArrayBuffer> =>
  fileOf(shelf, id).arrayBuffer();

export async function removeDocument(shelf: Shelf, id: string): Promise<void> {
  const file = fileOf(shelf, id);
  if (file.exists) file.delete();
}

export async function documentIds(shelf: Shelf): Promise<string[]> {
  const folder = folderOf(shelf);
  const names = folder.exists ? folder.list().map(({ name }) => name) : [];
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
