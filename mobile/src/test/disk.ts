/** AsyncStorage with Android's limits: 2 MB a value and 6 MB in all. */
const VALUE_BYTES = 2e6;
const TOTAL_BYTES = 6e6;

export const disk = new Map<string, string>();

export const bytesOnDisk = () => Buffer.byteLength([...disk].flat().join(""));

export const asyncStorage = {
  getItem: async (key) => disk.get(key) ?? null,
  getAllKeys: async () => [...disk.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
  removeItem: async (key) => void disk.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  async setItem(key, value) {
    const bytes = Buffer.byteLength(value);
    const growth = bytes - Buffer.byteLength(disk.get(key) ?? "");
    if (bytes > VALUE_BYTES || bytesOnDisk() + growth > TOTAL_BYTES) throw new Error("Disk full");
    disk.set(key, value);
  },
};
