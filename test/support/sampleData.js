// Seeded, made-up records of any size, for benchmarks, simulations and screenshots.
const FIRST =
  "Anna Jiří Eva Tomáš Žofie Petr Lucie Martin Kateřina Jan Ελένη Γιώργος Zsófia László Małgorzata Wojciech Giulia Matteo Jürgen Sophie Oliver Amelia Олена Андрій Noah Emma Ondřej Tereza Marek Ivana".split(
    " ",
  );
const SYLLABLES =
  "no vá dvo řá ko val ski ber ger ros si ma lý hor ne mec pa pas wil son ti len ka rov".split(" ");
const EXTRA_TYPES = [
  "nameday",
  "nameday",
  "nameday",
  "nameday",
  "anniversary",
  "anniversary",
  "work",
  "memorial",
  "pet",
  "other",
];

/** Gives a function that returns a whole number from 0 up to, not including, its argument. */
export function seededRandom(seed) {
  let state = Math.imul(seed, 2654435761) >>> 0 || 1;
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** `{people, events, groups}` with two events a person: a birthday and one of another type. */
export function sampleData(peopleCount, seed = 1) {
  const random = seededRandom(seed);
  const pick = (list) => list[random(list.length)];
  const hex = (length) => Array.from({length}, () => random(16).toString(16)).join("");
  const uuid = () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;
  const groups = [
    ["Family", "orange"],
    ["Friends", "blue"],
    ["Work", "mint"],
  ].map(([name, color]) => ({id: uuid(), name, color}));
  const people = [];
  const events = [];

  function addEvent(personId, type, year) {
    const date = new Date(Date.UTC(2001, 0, 1 + random(365)));
    const title = {pet: "Rex", other: "Passport renewal"}[type];
    const [month, day] = [date.getUTCMonth() + 1, date.getUTCDate()];
    events.push({
      id: uuid(),
      personId,
      type,
      title,
      month,
      day,
      year,
      repeat: "yearly",
      trackedSince: "2022-01-01",
    });
  }

  for (let index = 0; index < peopleCount; index++) {
    const id = uuid();
    const surname = Array.from({length: 2 + random(2)}, () => pick(SYLLABLES)).join("");
    const name = `${pick(FIRST)} ${surname[0].toUpperCase()}${surname.slice(1)}`;
    const createdAt = "2022-01-01T10:00:00.000Z";
    people.push({id, name, groupId: pick(groups).id, labels: [], createdAt, updatedAt: createdAt});
    addEvent(id, "birthday", random(10) === 0 ? undefined : 1935 + random(87));
    const type = pick(EXTRA_TYPES);
    addEvent(id, type, type === "nameday" ? undefined : 1985 + random(36));
  }
  return {people, events, groups};
}

/** A wish for nearly every event in each of the years, most of them on time. */
export function sampleWishLogs(events, years, seed = 1) {
  const random = seededRandom(seed);
  return events.flatMap(({id, month, day}) =>
    years
      .filter(() => random(40) > 0)
      .map((year) => ({
        id: `${year}-${id}`,
        eventId: id,
        occurrenceYear: year,
        wishedAt: new Date(Date.UTC(year, month - 1, day, 12)).toISOString(),
        onTime: random(40) > 0,
      })),
  );
}
