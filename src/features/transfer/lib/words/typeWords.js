// What files call each type of event, as a header or as a value. Model-labelled.
import {wordList} from "./wordList";

/** An event type, or "death" for a memorial that says that the person has died. */
export const typeOfWord = wordList({
  birthday: `birthday, birthdays, birth, born, born on, dob, bday, birthdate, date of birth, day of birth,
    narozeniny, narození, narozen, narozena, narozen/a, nar., dat. nar., den narození,
    narodeniny, narodenia, narodenie, narodený, narodená,
    urodziny, urodzin, urodzenia, urodzony, urodzona, ur.,
    Geburtstag, Geburtstage, Geburtsdatum, Geburt, geboren, geboren am, geb., geb. am, Geb.-Dat.,
    compleanno, compleanni, nascita, nato il, nata il, nato/a il,
    születésnap, születésnapok, születésnapja, szülinap, születés, születési, született,
    születési idő, születés ideje, szül., szül. idő,
    γενέθλια, γενεθλίων, γέννηση, γέννησης, γεννήσεως, ημ. γέννησης, ημ/νία γέννησης,
    день народження, дні народження, народження, д.н.`,
  nameday: `name day, name days, names day, saint's day, feast day,
    svátek, svátky, svátku, jmeniny, jmenin, meniny, menín, sviatok, imieniny, imienin,
    Namenstag, Namenstage, onomastico, onomastici, névnap, névnapok, névnapja,
    ονομαστική εορτή, ονομαστική γιορτή, ονομαστικής εορτής, ονομαστική, γιορτή, γιορτές, εορτή,
    γιορτής, εορτής, іменини, іменин, день ангела, день янгола`,
  anniversary: `anniversary, anniversaries, wedding, wedding day, wedding anniversary, married,
    wedding anniversaries, weddings,    marriage, výročí, výročí svatby, svatba, svatby, výročie, výročia, výročie svadby, svadba,
    svadby, sobáša, rocznica, rocznice, rocznicy, rocznica ślubu, ślub, ślubu,
    Jahrestag, Jahrestage, Hochzeitstag, Hochzeitstage, Hochzeit, Hochzeitsdatum, Jubiläum,
    anniversario, anniversari, anniversario di matrimonio, matrimonio,
    évforduló, évfordulók, házassági évforduló, esküvő, házasságkötés,
    επέτειος, επέτειοι, επετείου, επέτειος γάμου, γάμος, γάμου,
    річниця, річниці, річниця весілля, весілля`,
  work: `work, work milestone, work anniversary, work anniversaries, hire, hired, employed since,
    pracovní výročí, pracovní milník, práce, nástup, nástupu, pracovné výročie, pracovný míľnik,
    práca, rocznica pracy, jubileusz pracy, zatrudnienia,
    Arbeit, Arbeitsjubiläum, Dienstjubiläum, Firmenjubiläum, Eintritt, Eintrittsdatum,
    lavoro, anniversario di lavoro, traguardo di lavoro, assunzione,
    munka, munkahelyi évforduló, munkahelyi jubileum, belépés,
    εργασία, επαγγελματικό ορόσημο, επέτειος εργασίας, πρόσληψης,
    робота, робоча річниця, річниця роботи`,
  memorial: `memorial, memorials, remembrance, in memory, vzpomínka, památka, spomienka, pamiatka,
    wspomnienie, pamięć, Gedenktag, Gedenken, commemorazione, ricordo, in memoria,
    megemlékezés, emléknap, μνημόσυνο, μνήμη, день пам'яті, пам'ять, роковини`,
  death: `death, died, died on, year of death, death year, passed away, death anniversary, úmrtí, výročí úmrtí, úmrtie, úmrtia,
    výročie úmrtia, śmierci, zgonu, rocznica śmierci, Todestag, Todesdatum, Sterbedatum,
    Sterbetag, morte, decesso, anniversario di morte, halál, halálozás, halálozási,
    halál évfordulója, θάνατος, θανάτου, смерті, річниця смерті`,
  pet: `pet, pets, pet birthday, pet birthdays, pet's birthday, mazlíček, narozeniny mazlíčka, miláčik,
    narodeniny miláčika, zwierzak, pupil, urodziny pupila, urodziny zwierzaka, Haustier,
    Haustiergeburtstag, Geburtstag des Haustiers, animale, animale domestico,
    compleanno dell'animale, kisállat, háziállat, kisállat születésnapja, κατοικίδιο,
    γενέθλια κατοικιδίου, улюбленець, день народження улюбленця`,
  other: `other, other reminder, custom, jiné, ostatní, jiná připomínka, iné, ostatné,
    iná pripomienka, inne, inne przypomnienie, Sonstiges, Andere, andere Erinnerung, altro,
    altro promemoria, egyéb, egyéb emlékeztető, άλλο, άλλη υπενθύμιση, інше, інше нагадування`,
});

/** For text that need not be a type at all: a sheet called "Work" may list colleagues' birthdays. */
export function clearTypeOfWord(text) {
  const type = typeOfWord(text);
  return (type === "work" || type === "other") && !/\S\s+\S/.test(text) ? undefined : type;
}

/** The topic of a title that mentions a type, such as "Wedding guests", but need not mean it. */
export const UNCLEAR = "unclear";

/** The type of the dates under a title, or `UNCLEAR`, or undefined when it mentions none. */
export function topicOfTitle(title) {
  const text = title.slice(0, 100).replace(/\d/g, "");
  const words = text.split(/[\s,/&]+/);
  const phrases = words.flatMap((word, at) => [word, words.slice(at, at + 2).join(" ")]);
  const mentioned = phrases.map(clearTypeOfWord).filter(Boolean);
  return (
    clearTypeOfWord(text) ??
    (mentioned.some((type) => type !== "birthday") ? UNCLEAR : mentioned[0])
  );
}

/** Whether a text says how someone is known, which some files head "Type". */
export const isRelation = wordList({
  yes: `family, relative, mother, father, mum, mom, dad, sister, brother, son, daughter, cousin,
    aunt, uncle, friend, friends, colleague, colleagues, coworker, neighbour, neighbor,
    client, customer, rodina, přítel, přátelé, kamarád, kolega, priateľ, priatelia, kamarát,
    rodzina, przyjaciel, przyjaciele, znajomy, znajomi, Familie, Freund, Freundin, Freunde,
    Kollege, Kollegin, Kollegen, famiglia, parente, amico, amica, amici, collega, család, rokon,
    barát, barátok, kolléga, οικογένεια, φίλος, φίλη, φίλοι, συνάδελφος, сім'я, родина, друг,
    подруга, друзі, колега`,
});

/** "yes" or "no". */
export const answerOfWord = wordList({
  yes: "yes, y, true, 1, x, ano, pravda, tak, prawda, ja, wahr, sì, vero, igen, igaz, ναι, так",
  no: "no, n, false, 0, ne, nie, nepravda, fałsz, nein, falsch, falso, nem, hamis, όχι, ні",
});

const stateOfWord = wordList({yes: "deceased, dead, died", no: "alive, living"});

/** As `answerOfWord`, for whether someone has died. A cross or the year alone says yes. */
export const hasDiedOfWord = (text) =>
  /[†✝]|\b(1\d|20)\d\d\b/.test(text) ? "yes" : (answerOfWord(text) ?? stateOfWord(text));

/** "yearly" or "once". */
export const repeatOfWord = wordList({
  yearly: `yearly, annually, annual, every year, yes, true, ročně, každý rok, ročne, co roku,
    jährlich, ogni anno, évente, κάθε χρόνο, щороку`,
  once: `once, one-off, never, no, false, jednou, raz, jednorazowo, einmal, einmalig, una volta,
    egyszer, μία φορά, один раз`,
});
