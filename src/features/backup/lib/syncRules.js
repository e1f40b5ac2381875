// What a sync does next, and which backups stay. `backups` is always newest first.
import {hasSeen, markOf} from "./lineage";

const KEPT_NEWEST = 10;
const KEPT_REPLACED = 3;

const isMuchSmaller = (next, old) =>
  ["people", "events"].some((name) => old[name] > 0 && next[name] <= old[name] / 2);

/** The backups that this phone has not taken in, less those that a later one of them includes. */
export function unseenTips(backups, seen) {
  const unseen = backups.filter((backup) => !backup.aside && !hasSeen(seen, backup));
  return unseen.filter(
    (backup) => !unseen.some((other) => other.stamp > backup.stamp && hasSeen(other.seen, backup)),
  );
}

/**
 * `local` summarises the records, and `base` the backup they last equalled, if any. `doubtful` says
 * that the phone's storage has lost something since. Gives `{action, backup, question}`, where the
 * action is "rest", "upload", "take", "adopt" (the same data is there already) or "ask".
 */
export function nextStep({backups, local, base, seen, requested, doubtful}) {
  const changed = base ? local.print !== base.print : !local.empty;
  const [tip, ...rivals] = unseenTips(backups, seen);
  const ask = (question, backup) => ({action: "ask", question, backup});

  if (tip) {
    if (rivals.length > 0) return ask("conflict", tip);
    if (tip.print === local.print) return {action: "adopt", backup: tip};
    if (changed || (base && !hasSeen(tip.seen, base))) return ask("conflict", tip);
    return isMuchSmaller(tip, local) ? ask("smaller", tip) : {action: "take", backup: tip};
  }

  const newest = backups.find(({aside}) => !aside);
  if (newest && base && changed && (doubtful || isMuchSmaller(local, base))) {
    return ask("loss", newest);
  }
  const wiped = base && !backups.some((backup) => markOf(backup) === markOf(base));
  return {action: changed || requested || wiped ? "upload" : "rest"};
}

/** The marks of the replaced versions that outlive the last ten. Each backup hands them on. */
export function marksToKeep(backups, replaced) {
  const listed = new Set(backups.map(markOf));
  const marks = new Set([...replaced, ...backups.flatMap(({kept}) => kept)]);
  return [...marks].filter((mark) => listed.has(mark)).slice(0, KEPT_REPLACED);
}

/** What can go, once the first of `backups` has been uploaded. */
export const outdated = (backups) =>
  backups.slice(KEPT_NEWEST).filter((backup) => !backups[0].kept.includes(markOf(backup)));
