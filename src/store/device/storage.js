import { oneAtATime } from '../../utils/oneAtATime';

// Part of every key, so that no release reads a shape that it does not know. One that changes what
// is stored must raise it and carry the unsent changes over.
const FORMAT = 'v1';

/** What the app keeps on the device. Apart from who is signed in, it all belongs to one account. */
export function createDeviceStorage(storage) {
  // Reading a shelf takes two steps, and must not overtake or be overtaken by a write.
  const inTurn = oneAtATime();

  /**
   * A set of records with an `id`. Each has a key of its own, so two tabs that write at the same
   * moment can't overwrite each other.
   */
  function createShelf(name) {
    const prefix = `${FORMAT}/${name}/`;
    const allKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const removeKeys = keys => keys.length > 0 && storage.removeMany(keys);

    async function readKeys(keys) {
      const texts = keys.length > 0 ? Object.values(await storage.getMany(keys)) : [];
      return texts.filter(Boolean).map(text => JSON.parse(text));
    }

    return {
      all: () => inTurn(() => allKeys().then(readKeys)),
      get: id => inTurn(() => storage.getItem(prefix + id).then(JSON.parse)),
      put: record => inTurn(() => storage.setItem(prefix + record.id, JSON.stringify(record))),
      remove: ids => inTurn(() => removeKeys(ids.map(id => prefix + id))),
      clear: () => inTurn(() => allKeys().then(removeKeys)),
    };
  }

  return {
    shared: createShelf('device'),
    shelf: (accountId, name) => createShelf(`accounts/${accountId}/${name}`),
  };
}
