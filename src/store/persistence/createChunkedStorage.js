import { createSerialQueue } from '../../utils/createSerialQueue';

const ROOT_KEY = 'dipwell:root';
const CHUNK_KEY_PREFIX = 'dipwell:chunk:';
// Keeps every row far below Android's 2 MB read limit.
const CHUNK_RECORD_COUNT = 200;
// iOS stores values over 1,024 characters in a file of their own, which it replaces atomically.
// When a value shrinks below that, it deletes the file before it saves its manifest.
const MIN_ROOT_LENGTH = 1025;

function toChunkKey(chunkId) {
  return `${CHUNK_KEY_PREFIX}${chunkId}`;
}

function isChunkUnchanged(chunk, records, offset) {
  if (chunk?.records.length !== Math.min(CHUNK_RECORD_COUNT, records.length - offset)) return false;
  const chunkRecords = chunk.records;
  for (let index = chunkRecords.length - 1; index >= 0; index -= 1) {
    if (chunkRecords[index] !== records[offset + index]) return false;
  }
  return true;
}

function parseChunk(chunkId, text) {
  const records = JSON.parse(text);
  if (!Array.isArray(records))
    throw new Error(`Chunk chunkId=${chunkId} is missing or not an array`);
  return { id: chunkId, records };
}

/**
 * Stores a state object in AsyncStorage: each top-level array in chunks, the rest in a root row
 * that lists the chunks. Chunks are never overwritten, and the root row is the commit, so an
 * interrupted write leaves either the whole old state or the whole new one.
 */
export function createChunkedStorage(storage) {
  const enqueueJob = createSerialQueue();
  let committedCollections = {};
  let committedRootText = null;
  // Every chunk that may exist in storage, including those of failed writes.
  let storedChunkIds = null;
  let lastChunkId = 0;

  async function indexStoredChunks() {
    const chunkKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(CHUNK_KEY_PREFIX),
    );
    storedChunkIds = chunkKeys.map((key) => Number(key.slice(CHUNK_KEY_PREFIX.length)));
    lastChunkId = storedChunkIds.reduce((max, chunkId) => Math.max(max, chunkId), 0);
  }

  async function readCollection(name, { chunkIds, recordCount }) {
    const texts = new Map(
      chunkIds.length > 0 ? await storage.multiGet(chunkIds.map(toChunkKey)) : [],
    );
    const chunks = chunkIds.map((chunkId) => parseChunk(chunkId, texts.get(toChunkKey(chunkId))));
    const records = [].concat(...chunks.map((chunk) => chunk.records));
    if (records.length !== recordCount) {
      throw new Error(
        `Collection name=${name} has ${records.length} records, expected ${recordCount}`,
      );
    }
    return { records, chunks };
  }

  /** Resolves to null when nothing is stored. Rejects when any part cannot be read. */
  async function readState() {
    await indexStoredChunks();
    const rootText = await storage.getItem(ROOT_KEY);
    if (rootText === null) {
      if (storedChunkIds.length === 0) return null;
      throw new Error(`Root row is missing while chunkCount=${storedChunkIds.length}`);
    }

    const root = JSON.parse(rootText);
    const state = { ...root.values };
    const collections = {};
    for (const [name, entry] of Object.entries(root.collections)) {
      collections[name] = await readCollection(name, entry);
      state[name] = collections[name].records;
    }
    committedCollections = collections;
    committedRootText = rootText;
    return state;
  }

  /** Reuses each committed chunk whose records are unchanged; the rest get new ids. */
  function splitIntoChunks(records, committed) {
    if (committed?.records === records) return committed.chunks;
    const chunks = [];
    for (let offset = 0; offset < records.length; offset += CHUNK_RECORD_COUNT) {
      const committedChunk = committed?.chunks[chunks.length];
      if (isChunkUnchanged(committedChunk, records, offset)) {
        chunks.push(committedChunk);
      } else {
        lastChunkId += 1;
        chunks.push({
          id: lastChunkId,
          records: records.slice(offset, offset + CHUNK_RECORD_COUNT),
        });
      }
    }
    return chunks;
  }

  async function removeUnreferencedChunks(referencedChunks) {
    const referencedIds = new Set(referencedChunks.map(({ id }) => id));
    const unreferencedIds = storedChunkIds.filter((chunkId) => !referencedIds.has(chunkId));
    if (unreferencedIds.length > 0) await storage.multiRemove(unreferencedIds.map(toChunkKey));
    storedChunkIds = [...referencedIds];
  }

  async function commitState(state) {
    if (storedChunkIds === null) await indexStoredChunks();

    const previousLastChunkId = lastChunkId;
    const root = { values: {}, collections: {} };
    const collections = {};
    for (const name of Object.keys(state).sort()) {
      const value = state[name];
      if (Array.isArray(value)) {
        const chunks = splitIntoChunks(value, committedCollections[name]);
        collections[name] = { records: value, chunks };
        root.collections[name] = {
          chunkIds: chunks.map(({ id }) => id),
          recordCount: value.length,
        };
      } else {
        root.values[name] = value;
      }
    }

    const chunks = Object.values(collections).flatMap((collection) => collection.chunks);
    const newChunks = chunks.filter(({ id }) => id > previousLastChunkId);
    if (newChunks.length > 0) {
      storedChunkIds.push(...newChunks.map(({ id }) => id));
      await storage.multiSet(
        newChunks.map(({ id, records }) => [toChunkKey(id), JSON.stringify(records)]),
      );
    }

    const rootText = JSON.stringify(root).padEnd(MIN_ROOT_LENGTH);
    if (rootText !== committedRootText) {
      // A write that rejects may still have been applied, so the next commit must not be skipped.
      committedRootText = null;
      await storage.setItem(ROOT_KEY, rootText);
      committedRootText = rootText;
    }
    committedCollections = collections;

    // The state is committed. Chunks that cannot be removed now are removed by the next commit.
    await removeUnreferencedChunks(chunks).catch(() => {});
  }

  return {
    readState: () => enqueueJob(readState),
    writeState: (state) => enqueueJob(() => commitState(state)),
  };
}
