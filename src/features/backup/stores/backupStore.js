import * as z from "zod/mini";
import {create} from "zustand";
import {createSavedStore} from "../../../shared/lib/storage/savedStore";

const flag = z._default(z.boolean(), false);
const seen = z.record(z.string(), z.number());
const version = z.object({
  writer: z.string(),
  stamp: z.number(),
  seen,
  print: z.string(),
  people: z.number(),
  events: z.number(),
});

/** Where this phone stands with Drive. lineage.js explains `writer` and `seen`. */
export const useSyncPosition = createSavedStore(
  "backup",
  z.object({
    // Absent while signed out.
    writer: z.optional(z.string()),
    seen: z._default(seen, {}),
    // The backup that the records last equalled.
    base: z.optional(version),
    // An upload whose answer has not come, and which may be in Drive all the same.
    sending: z.optional(version),
    lastStamp: z._default(z.number(), 0),
    requested: flag,
    // Marks of backups that the user replaced, for the next upload to protect.
    replaced: z._default(z.array(z.string()), []),
    // A refusal that only the user can clear.
    blocked: z.optional(z.enum(["signIn", "full"])),
    // The storage was recovered since the last sync; and how much of it was unreadable at that sync.
    recovered: flag,
    unreadable: z._default(z.number(), 0),
    undo: z.optional(z.object({slot: z.number(), savedAt: z.string()})),
  }),
);

/**
 * `pending` holds until a sync has found nothing left to do. `problem` is the last sync's error, and
 * `question` is `{kind, backup, backups}` while the user has to choose a version.
 */
export const useSyncStatus = create(() => ({
  online: true,
  working: false,
  pending: true,
  backups: [],
  problem: null,
  question: null,
}));
