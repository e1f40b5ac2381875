// Keeps named lists in a key-value storage so that a write is all or nothing. The lists are cut into
// pages. A write adds the changed pages under new keys, switches the one index key, and only then
// removes the old pages.
import {FORMAT_VERSION} from "../../domain/constants";

// In characters. Android cannot read back a value above about 2 MB.
const PAGE_SIZE = 48000;
// A smaller page is written again with its neighbours, so that single additions do not pile up.
const FULL_ENOUGH = PAGE_SIZE / 4;

export class NewerFormatError extends Error {}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const isIndex = (index) =>
  Number.isInteger(index?.formatVersion) &&
  Array.isArray(index.pages) &&
  Array.isArray(index.damaged);

/** Cuts a list into pages, reusing the old pages whose items are still there, unchanged. */
function paginate(items, oldPages) {
  const reusable = new Map(
    oldPages.filter((page) => page.size >= FULL_ENOUGH).map((page) => [page.items[0], page]),
  );
  const pages = [];
  let open = null;
  for (let at = 0; at < items.length;) {
    const old = reusable.get(items[at]);
    if (old?.items.every((item, offset) => item === items[at + offset])) {
      pages.push(old);
      open = null;
      at += old.items.length;
      continue;
    }
    if (!open || open.size >= PAGE_SIZE) pages.push((open = {items: [], texts: [], size: 0}));
    const text = JSON.stringify(items[at]);
    open.items.push(items[at++]);
    open.texts.push(text);
    open.size += text.length;
  }
  return pages;
}

export function createPagedStorage(storage, name) {
  const indexKey = `${name}/index`;
  const pagePrefix = `${name}/page/`;
  const listOf = (key) => key.split("/")[2];
  const numberOf = (key) => Number(key.split("/")[3]) || 0;

  let stored = {};
  let damaged = [];
  let leftovers = [];
  let nextNumber = 1;

  /**
   * Gives `{lists, found, damagedKeys, incomplete}`. `incomplete` names the lists that lost a page
   * since the last write. A damaged page keeps its key for good and is never written over.
   * With `withoutIndex`, pages whose index is missing are read too, and not taken for leftovers.
   */
  async function read({withoutIndex = false} = {}) {
    const pageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(pagePrefix));
    const indexText = await storage.getItem(indexKey);
    let index = parse(indexText);
    if (index?.formatVersion > FORMAT_VERSION) throw new NewerFormatError();
    nextNumber = Math.max(0, ...pageKeys.map(numberOf)) + 1;
    // Each page names its list, so the pages alone are enough. The newest come first.
    const allPages = () => pageKeys.sort((a, b) => numberOf(b) - numberOf(a));
    if (indexText === null) index = {pages: withoutIndex ? allPages() : [], damaged: []};
    else if (!isIndex(index)) {
      const asideKey = `${name}/damaged-index/${nextNumber}`;
      await storage.setItem(asideKey, indexText);
      index = {pages: allPages(), damaged: [asideKey]};
    }

    const texts = new Map(index.pages.length > 0 ? await storage.multiGet(index.pages) : []);
    const incomplete = new Set();
    stored = {};
    damaged = [...index.damaged];
    for (const key of index.pages) {
      const items = parse(texts.get(key));
      if (Array.isArray(items)) {
        (stored[listOf(key)] ??= {pages: []}).pages.push({key, items, size: texts.get(key).length});
      } else {
        damaged.push(key);
        incomplete.add(listOf(key));
      }
    }
    const inUse = new Set([...index.pages, ...damaged]);
    leftovers = pageKeys.filter((key) => !inUse.has(key));
    nextNumber = Math.max(nextNumber, ...damaged.map((key) => numberOf(key) + 1));

    const lists = {};
    for (const [list, entry] of Object.entries(stored)) {
      lists[list] = entry.items = entry.pages.flatMap((page) => page.items);
    }
    return {lists, found: indexText !== null, damagedKeys: damaged, incomplete: [...incomplete]};
  }

  /** Says that `items` is the list just read, item for item, so that its pages need no rewrite. */
  function adopt(list, items) {
    const entry = stored[list];
    if (entry?.items.length !== items.length) return;
    let at = 0;
    for (const page of entry.pages) page.items = items.slice(at, (at += page.items.length));
    entry.items = items;
  }

  /** Call it after `read`, and one call at a time. */
  async function write(lists) {
    const next = {};
    const additions = [];
    for (const [list, items] of Object.entries(lists)) {
      const old = stored[list];
      const pages = old?.items === items ? old.pages : paginate(items, old?.pages ?? []);
      next[list] = {items, pages};
      for (const page of pages.filter(({key}) => !key)) {
        page.key = `${pagePrefix}${list}/${nextNumber++}`;
        additions.push([page.key, `[${page.texts.join(",")}]`]);
        page.texts = null;
      }
    }
    const keysOf = (entries) =>
      Object.values(entries).flatMap(({pages}) => pages.map(({key}) => key));
    const pages = keysOf(next);
    const addedKeys = additions.map(([key]) => key);

    try {
      if (additions.length > 0) await storage.multiSet(additions);
    } catch (error) {
      // Half-written pages would keep a full storage full.
      await storage.multiRemove(addedKeys).catch(() => leftovers.push(...addedKeys));
      throw error;
    }
    // Should the switch report a failure, it may still have happened, so both sets must stay.
    leftovers.push(...addedKeys);
    await storage.setItem(
      indexKey,
      JSON.stringify({formatVersion: FORMAT_VERSION, pages, damaged}),
    );

    const inUse = new Set(pages);
    leftovers = [...leftovers, ...keysOf(stored)].filter((key) => !inUse.has(key));
    stored = next;
    // The new data is safe by now. What cannot be removed is tried again after the next write.
    if (leftovers.length > 0) {
      await storage.multiRemove(leftovers).then(
        () => (leftovers = []),
        () => {},
      );
    }
  }

  return {read, adopt, write};
}
