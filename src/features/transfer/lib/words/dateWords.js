// The words that dates are written with in the app's languages. Model-labelled.
import {fold} from "../../../../shared/domain/text";

// Nominative and genitive forms, and the short forms that are not a full name's beginning.
const MONTHS = [
  "i january leden ledna január januára styczeń stycznia jänner gennaio ιανουάριος ιανουαρίου січень січня",
  "ii february únor února február februára luty lutego feber febbraio φεβρουάριος φεβρουαρίου лютий лютого",
  "iii march březen března marec marca marzec märz maerz mrz marzo március μάρτιος μαρτίου березень березня",
  "iv april duben dubna apríla kwiecień kwietnia aprile április απρίλιος απριλίου квітень квітня",
  "v may květen května máj mája mai maggio május μάιος μαΐου травень травня",
  "vi june červen června čvn jún júna czerwiec czerwca juni giugno június ιούνιος ιουνίου червень червня",
  "vii july červenec července čvc júl júla lipiec lipca juli luglio július ιούλιος ιουλίου липень липня",
  "viii august srpen srpna augusta sierpień sierpnia agosto augusztus αύγουστος αυγούστου серпень серпня",
  "ix september září septembra wrzesień września settembre szeptember σεπτέμβριος σεπτεμβρίου вересень вересня",
  "x october říjen října október októbra październik października ottobre οκτώβριος οκτωβρίου жовтень жовтня",
  "xi november listopad listopadu novembra listopada novembre νοέμβριος νοεμβρίου листопад листопада",
  "xii december prosinec prosince decembra grudzień grudnia dezember dicembre δεκέμβριος δεκεμβρίου грудень грудня",
].map((names) => fold(names).split(" "));

const SHORTEST = 3;
const months = new Map();
MONTHS.forEach((names, index) => {
  for (const name of names) {
    for (let length = SHORTEST; length < name.length; length++) {
      const start = name.slice(0, length);
      months.set(start, months.has(start) && months.get(start) !== index + 1 ? null : index + 1);
    }
  }
});
// A full name wins over a shortened one: "červen" is June, although "červenec" is July.
MONTHS.forEach((names, index) => names.forEach((name) => months.set(name, index + 1)));

/** 1 to 12 for a folded month name, or for a beginning that fits only one month. */
export const monthOfWord = (word) => months.get(word);

/** Folded ordinal endings, words for "year" and weekdays, which add nothing to a date. */
export const FILLER_WORDS = new Set(
  fold(`st nd rd th of the r rok roku den am il e en an η ης го р року
    monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri
    sat sun pondělí úterý středa čtvrtek pátek sobota neděle pondelok utorok štvrtok piatok nedeľa
    poniedziałek wtorek środa czwartek piątek niedziela montag dienstag mittwoch donnerstag
    freitag samstag sonntag lunedì martedì mercoledì giovedì venerdì sabato domenica hétfő kedd
    szerda csütörtök péntek szombat vasárnap δευτέρα τρίτη τετάρτη πέμπτη παρασκευή σάββατο
    κυριακή понеділок вівторок середа четвер пятниця субота неділя`).split(" "),
);
