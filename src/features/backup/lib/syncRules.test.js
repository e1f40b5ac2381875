import fc from "fast-check";
import {versionId, mergeSeen, tagsOf, trimSeen, withVersion} from "./versions";
import {versionsToKeep, nextStep, outdated, unseenHeads} from "./syncRules";

const listed = (version) =>
  withVersion({
    fileId: versionId(version),
    tags: tagsOf({
      people: 1,
      events: 1,
      kept: [],
      fingerprint: versionId(version),
      seen: {},
      ...version,
    }),
  });

test("a file with no version is a stranger's, and is asked about", () => {
  const base = listed({writer: "a", stamp: 1});
  const backups = [withVersion({fileId: "unknown", tags: {}}), base];
  expect(nextStep({backups, local: base, base, seen: base.seen}).question).toBe("conflict");
});

test("two rival backups are asked about even by a phone that changed nothing", () => {
  const base = listed({writer: "a", stamp: 1});
  const rivals = ["b", "c"].map((writer) => listed({writer, stamp: 2, seen: base.seen}));
  const step = nextStep({backups: [...rivals, base], local: base, base, seen: base.seen});
  expect(step).toMatchObject({action: "ask", question: "conflict"});
});

test("after many sign-ins, the writers who still have a backup are remembered", () => {
  const seen = Object.fromEntries(Array.from({length: 40}, (_, at) => [`w${at}`, at + 1]));
  const trimmed = trimSeen(seen, [{writer: "w0"}]);
  expect(Object.keys(trimmed)).toHaveLength(20);
  expect(trimmed).toMatchObject({w0: 1, w39: 40});
});

test("three phones that edit and sync in any order lose no edit without a question", () => {
  // An edit is a number and a phone's data is a list of them. A `stale` sync acts on the list that
  // the phone fetched the time before, as when two phones sync at the same moment.
  const moves = fc.array(fc.tuple(fc.nat(2), fc.constantFrom("edit", "sync", "sync", "stale")), {
    minLength: 60,
    maxLength: 120,
  });
  const property = fc.property(moves, (list) => {
    const phones = ["a", "b", "c"].map((writer) => ({writer, seen: {}, edits: [], backups: []}));
    let drive = [];
    list.forEach(([at, move], edit) => {
      const phone = phones[at];
      if (move === "edit") return phone.edits.push(edit);
      if (move === "sync") phone.backups = drive;
      const local = {
        fingerprint: phone.edits.join(),
        people: 1,
        events: 1,
        empty: !phone.edits.length,
      };
      const {action, backup} = nextStep({...phone, local});
      const editsOf = ({fingerprint}) => fingerprint.split(",").map(Number);
      const settle = (base) => Object.assign(phone, {base, seen: mergeSeen(phone.seen, base.seen)});
      if (action === "take") {
        expect(editsOf(backup)).toEqual(expect.arrayContaining(phone.edits));
        phone.edits = editsOf(backup);
      }
      if (action === "take" || action === "adopt") settle(backup);
      if (action === "ask") {
        // This user keeps every edit of both sides.
        const heads = unseenHeads(phone.backups, phone.seen);
        phone.edits = [...new Set([...phone.edits, ...heads.flatMap(editsOf)])];
        phone.seen = mergeSeen(phone.seen, ...heads.map(({seen}) => seen));
      }
      if (action === "ask" || action === "upload") {
        const stamp = Math.max(0, ...Object.values(phone.seen)) + 1;
        const kept = versionsToKeep(phone.backups, []);
        const uploaded = listed({...phone, stamp, kept, fingerprint: phone.edits.join()});
        settle(uploaded);
        phone.backups = [uploaded, ...phone.backups];
        const gone = outdated(phone.backups);
        drive = [uploaded, ...drive.filter((other) => !gone.includes(other))];
        for (const old of gone) expect(phone.edits).toEqual(expect.arrayContaining(editsOf(old)));
      }
    });
  });
  fc.assert(property, {seed: 7, numRuns: 200});
});
