import { createMemoryKeyValueStore } from "../../../../../test/stand-ins/memory-device";
import { createBatchingStore } from "../key-value-store.native";

const KEYS = Array.from({ length: 2500 }, (_, index) => `sessions/${index}`);

const createEntries = (text) => Object.fromEntries(KEYS.map((key) => [key, text]));

/** Behaves as async-storage does on Android 11, and rejects every write after `maxWriteCount`. */
function openDatabase(memory, maxWriteCount = Infinity) {
  let writeCount = 0;
  function assertKeyCount(keys) {
    if (keys.length > 999) throw new Error("too many SQL variables");
  }
  function assertWritable(keys) {
    assertKeyCount(keys);
    if (++writeCount > maxWriteCount) throw new Error("The process was killed.");
  }
  return createBatchingStore({
    getAllKeys: () => memory.getAllKeys(),
    async getMany(keys) {
      assertKeyCount(keys);
      return memory.getMany(keys);
    },
    async setMany(entries) {
      assertWritable(Object.keys(entries));
      return memory.setMany(entries);
    },
    async removeMany(keys) {
      assertWritable(keys);
      return memory.removeMany(keys);
    },
  });
}

test.each(["text", ""])("2,500 entries of %j are written and read back", async (text) => {
  const store = openDatabase(createMemoryKeyValueStore());
  await store.setMany(createEntries(text));
  expect(await store.getMany(KEYS)).toEqual(createEntries(text));
});

test("removing 2,500 entries leaves no key", async () => {
  const memory = createMemoryKeyValueStore();
  const store = openDatabase(memory);
  await store.setMany(createEntries("text"));
  await store.removeMany(KEYS);
  expect(await memory.getAllKeys()).toEqual([]);
});

// 2,500 entries take 5 writes to stage and 7 to apply.
test.each([...Array(13).keys()])(
  "a write that is cut off after %i native writes is atomic",
  async (maxWriteCount) => {
    const memory = createMemoryKeyValueStore();
    await memory.setMany(createEntries("old"));
    const store = openDatabase(memory, maxWriteCount);
    const [write] = await Promise.allSettled([
      store.setMany(createEntries("new")),
      store.getAllKeys(),
    ]);

    const restartedStore = openDatabase(memory);
    expect(await restartedStore.getMany(await restartedStore.getAllKeys())).toEqual(
      createEntries(write.status === "fulfilled" ? "new" : "old"),
    );
  },
);
