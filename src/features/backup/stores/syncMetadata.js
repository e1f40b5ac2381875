import * as z from "zod/mini";
import {createSavedStore} from "../../../shared/lib/storage/savedStore";

const flag = z._default(z.boolean(), false);
const seen = z.record(z.string(), z.number());
const counts = {people: z.number(), events: z.number()};
const versionFields = {writer: z.string(), stamp: z.number(), seen, ...counts};
// The fingerprint is stored under the name `print`.
const version = z.codec(
  z.object({...versionFields, print: z.string()}),
  z.object({...versionFields, fingerprint: z.string()}),
  {
    decode: ({print, ...rest}) => ({...rest, fingerprint: print}),
    encode: ({fingerprint, ...rest}) => ({...rest, print: fingerprint}),
  },
);

const schema = z.object({
  // Absent while signed out.
  writer: z.optional(z.string()),
  seen: z._default(seen, {}),
  // The backup that the records last equalled.
  base: z.optional(version),
  // An upload whose answer has not come, and which may be in Drive all the same.
  sending: z.optional(version),
  lastStamp: z._default(z.number(), 0),
  requested: flag,
  // Ids of the versions that the user replaced, for the next upload to protect.
  replaced: z._default(z.array(z.string()), []),
  // The size of a restore since the last sync: however small, the user chose it.
  restored: z.optional(z.object(counts)),
  // A refusal that only the user can clear.
  blocked: z.optional(z.enum(["signIn", "full"])),
  // The storage was recovered since the last sync; and how much of it was unreadable at that sync.
  recovered: flag,
  unreadable: z._default(z.number(), 0),
  // Format 1's one undo copy, until localCopies.js takes it over.
  undo: z.optional(z.object({slot: z.number(), savedAt: z.string()})),
});

/** Where this phone stands with Drive. versions.js explains `writer`, `stamp` and `seen`. */
export const useSyncMetadata = createSavedStore("backup", schema, {
  serialize: (state) => JSON.stringify(z.encode(schema, state)),
});
