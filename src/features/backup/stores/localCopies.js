// Copies of what restores replaced. A file is whole before it is listed, and unlisted before it goes.
import * as z from "zod/mini";
import {timestamp} from "../../../shared/lib/clock";
import {writeOrNoRoom} from "../../../shared/lib/storage/noRoom";
import {createSavedStore} from "../../../shared/lib/storage/savedStore";
import {packBackup} from "../lib/backupFile";
import {deleteCopyFile, writeCopyFile} from "../lib/copyFiles";
import {summarise} from "../lib/summary";
import {useSyncMetadata} from "./syncMetadata";

const KEPT_NEWEST = 3;
const KEPT_OLDER_UNIQUE = 2;

export const useLocalCopies = createSavedStore(
  "restore",
  z.object({
    // Newest first.
    copies: z._default(
      z.array(
        z.object({
          slot: z.number(),
          savedAt: z.string(),
          fingerprint: z.optional(z.string()),
          counts: z.optional(z.object({people: z.number(), events: z.number()})),
          // "Undo the last restore" leads to the newest copy that has this set.
          undoable: z.boolean(),
          // It holds the user's own work, and not only what an earlier restore brought.
          unique: z.boolean(),
        }),
      ),
      [],
    ),
    lastRestored: z.optional(z.string()),
  }),
  {spareFile: true},
);

const listed = () => useLocalCopies.getState().copies;

export const undoTargetOf = (copies) => copies.find(({undoable}) => undoable);

export async function loadLocalCopies() {
  await useLocalCopies.load();
  const {undo} = useSyncMetadata.getState();
  if (!undo) return;
  if (listed().length === 0) {
    await useLocalCopies.update({copies: [{...undo, undoable: true, unique: true}]});
  }
  await useSyncMetadata.update({undo: undefined});
}

async function keepOnly(copies, changes) {
  const gone = listed().filter(({slot}) => !copies.some((copy) => copy.slot === slot));
  await useLocalCopies.update({copies, ...changes});
  for (const {slot} of gone) await deleteCopyFile(slot);
}

/** Rejects, leaving no copy, when there is no room. */
export async function addLocalCopy(records, {undoable}) {
  const {copies, lastRestored} = useLocalCopies.getState();
  const {fingerprint, people, events, empty} = await summarise(records);
  // The lowest free slot, so that a file left by a kill is written over.
  let slot = 1;
  while (copies.some((other) => other.slot === slot)) slot++;
  const unique = !empty && fingerprint !== lastRestored;
  const copy = {
    slot,
    savedAt: timestamp(),
    fingerprint,
    counts: {people, events},
    undoable,
    unique,
  };
  const text = await packBackup(records);
  try {
    await writeOrNoRoom(() => writeCopyFile(slot, text));
    await useLocalCopies.update({copies: [copy, ...copies]});
  } catch (error) {
    useLocalCopies.setState({copies});
    await deleteCopyFile(slot);
    throw error;
  }
  return copy;
}

export const removeLocalCopy = ({slot}) => keepOnly(listed().filter((copy) => copy.slot !== slot));

/** However many wrong files follow each other, they never push out the data from before them. */
function worthKeeping(copies) {
  const distinct = copies.filter(
    (copy) => copies.find(({fingerprint}) => fingerprint === copy.fingerprint) === copy,
  );
  const older = distinct.slice(KEPT_NEWEST).filter(({unique}) => unique);
  return [...distinct.slice(0, KEPT_NEWEST), ...older.slice(0, KEPT_OLDER_UNIQUE)];
}

/** Call it only once the restored records are stored: until then, Undo must lead to `undone`. */
export function finishRestore(fingerprint, undone) {
  const copies = listed().map((copy) =>
    copy.slot === undone?.slot ? {...copy, undoable: false} : copy,
  );
  const isUnique = copies.some((copy) => copy.unique && copy.fingerprint === fingerprint);
  return keepOnly(worthKeeping(copies), {lastRestored: isUnique ? undefined : fingerprint});
}

/** Once another phone's changes are here, undoing a restore would take those away too. */
export async function closeUndo() {
  await loadLocalCopies();
  if (undoTargetOf(listed())) await keepOnly(listed().map((copy) => ({...copy, undoable: false})));
}
