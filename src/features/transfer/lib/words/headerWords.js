// What files call each column, in the app's languages and in other apps' exports. Model-labelled.
import {fold} from "../../../../shared/domain/text";
import {typeOfWord} from "./typeWords";
import {wordList} from "./wordList";

const roleOfWord = wordList({
  name: `name, names, full name, display name, contact name, person name, employee name, employee, person,
    contact, who, name and surname, first and last name, jméno, celé jméno, jméno a příjmení,
    příjmení a jméno, osoba, kdo, meno, celé meno, meno a priezvisko, priezvisko a meno, kto,
    imię, imię i nazwisko, nazwisko i imię, vollständiger Name, Vor- und Nachname, Anzeigename,
    wer, nome, nome completo, nome e cognome, cognome e nome, nominativo, persona, név,
    teljes név, személy, όνομα, ονοματεπώνυμο, πλήρες όνομα, ім'я, повне ім'я, ПІБ,
    ім'я та прізвище, прізвище та ім'я, особа, zaměstnanec, zamestnanec, pracownik, Mitarbeiter,
    dipendente, munkatárs, υπάλληλος, працівник`,
  relative: `spouse, spouse name, partner, partner name, wife, husband, child, manžel, manželka,
    partnerka, dítě, dieťa, mąż, żona, małżonek, dziecko, Ehepartner, Ehefrau, Ehemann, coniuge,
    moglie, marito, házastárs, feleség, férj, σύζυγος, чоловік, дружина`,
  firstName: `first name, first, given name, forename, name first, křestní jméno, křestní,
    krstné meno, Vorname, nome di battesimo, keresztnév, utónév, μικρό όνομα`,
  middleName: `middle name, additional name, druhé jméno, stredné meno, drugie imię,
    weitere Vornamen, zweiter Vorname, secondo nome, középső név, μεσαίο όνομα, по батькові`,
  lastName: `last name, last, surname, family name, name last, příjmení, priezvisko, nazwisko,
    Nachname, Familienname, Zuname, cognome, vezetéknév, családnév, επώνυμο, επίθετο, прізвище`,
  nickname: `nickname, nick, přezdívka, prezývka, pseudonim, przezwisko, Spitzname, soprannome,
    becenév, ψευδώνυμο, υποκοριστικό, псевдонім, прізвисько`,
  mobile: `mobile, mobile phone, mobile number, cell, cell phone, mobil, mobilní telefon,
    mobilný telefón, komórka, telefon komórkowy, Handy, Handynummer, Mobiltelefon, cellulare,
    mobilszám, κινητό, κινητό τηλέφωνο, мобільний, мобільний телефон`,
  phone: `phone, phones, phone number, phone no., telephone, telephone number, tel., phone value,
    home phone, business phone, primary phone, telefon, telefonní číslo, telefónne číslo,
    numer telefonu, nr telefonu, Telefonnummer, Telefon (privat), telefono, numero di telefono,
    telefonszám, τηλέφωνο, τηλ., телефон, номер телефону`,
  group: `group, skupina, grupa, Gruppe, gruppo, csoport, ομάδα, група, department, team, oddělení,
    oddelenie, dział, Abteilung, reparto, részleg, τμήμα, відділ`,
  category: "category, kategorie, kategória, categoria, κατηγορία, категорія",
  labels: `labels, label, tags, categories, groups, group membership, štítky, etykiety, tagi,
    Kategorien, Schlagwörter, etichette, categorie, címkék, ετικέτες, мітки, теги`,
  note: `note, notes, comment, comments, remarks, poznámka, poznámky, notatka, notatki, uwagi,
    Notiz, Notizen, Bemerkung, Bemerkungen, Anmerkung, nota, megjegyzés, megjegyzések, jegyzet,
    σημείωση, σημειώσεις, нотатка, нотатки, примітка, примітки`,
  deceased: `deceased, has died, dead, zemřel, zemřela, zesnulý, zomrel, zosnulý, zmarły,
    nie żyje, verstorben, gestorben, deceduto, defunto, elhunyt, απεβίωσε, помер, померла`,
  date: `date, dates, when, event date, event value, original date, datum, kdy, kedy, data,
    kiedy, wann, Termin, quando, dátuma, időpont, ημερομηνία, ημ/νία, дата, коли`,
  type: `type, kind, event, event type, event label, occasion, typ, druh, událost, typ události,
    udalosť, typ udalosti, rodzaj, okazja, wydarzenie, typ wydarzenia, Art, Anlass, Ereignis,
    tipo, evento, tipo di evento, ricorrenza, típus, esemény, esemény típusa, alkalom, τύπος,
    είδος, γεγονός, συμβάν, тип, подія, тип події`,
  title: `title, event title, event name, subject, název, názov, tytuł, nazwa, Titel, Bezeichnung,
    titolo, megnevezés, τίτλος, назва`,
  repeat: `repeat, repeats, opakování, opakovanie, powtarzanie, Wiederholung, ripetizione,
    ismétlés, επανάληψη, повторення`,
  day: "day, birth day of month, den, deň, dzień, Tag, giorno, nap, ημέρα, μέρα, день",
  month: `month, birth month, měsíc, mesiac, miesiąc, Monat, Geburtsmonat, mese, hónap, hó, μήνας,
    місяць`,
  year: `year, birth year, year of birth, rok, rok narození, ročník, rok narodenia, rok urodzenia,
    Jahr, Geburtsjahr, Jahrgang, anno, anno di nascita, év, születési év, έτος, έτος γέννησης,
    рік, рік народження`,
  start: "start, start date, started, starting date, joined, date joined, joining date",
  timestamp: "timestamp, created, created at, updated, updated at, modified, last modified",
  yearKnown: "year matter",
  groupColor: "group color",
  reminder: "own reminder",
  nameDayKey: "name day key",
  personKey: "person key",
  eventKey: "event key",
});

const LINKING_WORDS = new Set(["of", "the", "di", "del"]);

/** The role that a header names. Numbers and remarks in brackets do not count. */
export function roleOfHeader(header) {
  if (!/\p{L}/u.test(header)) return undefined;
  const text = header.slice(0, 100).replace(/\(.*?\)|\[.*?\]|\d|\b(dd|mm|yyyy)\b/gi, " ");
  const role = roleOfWord(text) ?? typeOfWord(text);
  if (role) return role;
  // "Wedding date" and "Data di nascita" name a type beside the word for a date.
  const words = fold(text.replace(/([a-z])([A-Z])/g, "$1 $2")).split(/[\s_.-]+/);
  const rest = words.filter((word) => roleOfWord(word) !== "date" && !LINKING_WORDS.has(word));
  return typeOfWord(rest.join(""));
}

/** Whether a column with this role says who or what a row is about. */
export const namesTheRow = (role) => ["name", "firstName", "lastName", "title"].includes(role);

/** Hungarian puts the family name first. */
export const leadsTheName = wordList({yes: "vezetéknév, családnév"});
