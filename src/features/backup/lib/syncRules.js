// What a sync does next, and which backups stay. `backups` is always newest first.
import {hasSeen, versionId} from "./versions";

const KEPT_NEWEST = 10;
const KEPT_REPLACED = 3;

const isMuchSmaller = (next, old) =>
  ["people", "events"].some((name) => old[name] > 0 && next[name] <= old[name] / 2);

// An older app cannot open a newer backup, so what it uploads in place of one lacks all that was new.
const replacesNewerFormat = (head, backups) =>
  backups.some((other) => other.format > head.format && hasSeen(head.seen, other));

/** The backups that this phone has not taken in, less those that a later one of them includes. */
export function unseenHeads(backups, seen) {
  const unseen = backups.filter((backup) => !backup.aside && !hasSeen(seen, backup));
  return unseen.filter(
    (backup) => !unseen.some((other) => other.stamp > backup.stamp && hasSeen(other.seen, backup)),
  );
}

/**
 * `local` summarises the records, and `base` the backup they last equalled, if any. Gives
 * `{action, backup, question}`, where the action is "rest", "upload", "take", "adopt" (the same data
 * is there already) or "ask".
 */
export function nextStep({backups, local, base, seen, requested, restored, mayHaveLostData}) {
  const changed = base ? local.fingerprint !== base.fingerprint : !local.empty;
  const [head, ...rivals] = unseenHeads(backups, seen);
  const ask = (question, backup) => ({action: "ask", question, backup});

  if (head) {
    if (rivals.length > 0) return ask("conflict", head);
    if (head.fingerprint === local.fingerprint) return {action: "adopt", backup: head};
    if (changed || (base && !hasSeen(head.seen, base))) return ask("conflict", head);
    if (base && replacesNewerFormat(head, backups)) return ask("conflict", head);
    return isMuchSmaller(head, local) ? ask("smaller", head) : {action: "take", backup: head};
  }

  const newest = backups.find(({aside}) => !aside);
  if (newest && base && changed && (mayHaveLostData || isMuchSmaller(local, restored ?? base))) {
    return ask("loss", newest);
  }
  const wiped = base && !backups.some((backup) => versionId(backup) === versionId(base));
  // A request makes no second copy of what Drive has, which would push an older backup out.
  return {action: changed || wiped || (requested && !base) ? "upload" : "rest"};
}

/** The ids of the replaced versions that outlive the last ten. Each backup hands them on. */
export function versionsToKeep(backups, replaced) {
  const listed = new Set(backups.map(versionId));
  const ids = new Set([...replaced, ...backups.flatMap(({kept}) => kept)]);
  return [...ids].filter((id) => listed.has(id)).slice(0, KEPT_REPLACED);
}

/** What can go, once the first of `backups` has been uploaded. */
export const outdated = (backups) =>
  backups.slice(KEPT_NEWEST).filter((backup) => !backups[0].kept.includes(versionId(backup)));
