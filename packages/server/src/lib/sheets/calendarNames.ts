// The names of weekdays and months in the languages that sheets come in, from
// the Unicode locale data.

import { nameWords } from './text';

const LANGUAGES = ['en', 'de', 'es', 'pl'];

const plain = (name: string) => nameWords(name).join('');

function namesOf(
  dates: Date[],
  part: 'weekday' | 'month',
  styles: Intl.DateTimeFormatOptions[]
) {
  const formats = LANGUAGES.flatMap(language =>
    styles.map(
      style => new Intl.DateTimeFormat(language, { ...style, timeZone: 'UTC' })
    )
  );
  return dates.map(date =>
    formats.flatMap(format =>
      format
        .formatToParts(date)
        .flatMap(({ type, value }) => (type === part ? plain(value) : []))
    )
  );
}

// 1 January 2024 was a Monday.
const WEEKDAYS = namesOf(
  Array.from({ length: 7 }, (_, day) => new Date(Date.UTC(2024, 0, day + 1))),
  'weekday',
  [{ weekday: 'long' }, { weekday: 'short' }, { weekday: 'narrow' }]
);
// Usual in Polish rosters, but not in the locale data.
WEEKDAYS[0]?.push('pn');
WEEKDAYS[5]?.push('sb');
WEEKDAYS[6]?.push('ndz');

const MONTHS = namesOf(
  Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2024, month))),
  'month',
  // Polish inflects a month after its day.
  [{ month: 'long' }, { month: 'short' }, { month: 'long', day: 'numeric' }]
);

const numbersOf = (names: string[][], fits: (name: string) => boolean) =>
  names.flatMap((all, index) => (all.some(fits) ? index + 1 : []));

/** Every cell of a grid is tried as a day, so the beginnings are listed once. */
function byBeginning(names: string[][]): (word: string) => number[] {
  const starts = names
    .flat()
    .flatMap(name => Array.from(name, (_, last) => name.slice(0, last + 1)));
  const numbers = new Map(
    [...new Set(starts)].map(start => [
      start,
      numbersOf(names, name => name.startsWith(start)),
    ])
  );
  return word =>
    numbers.get(/^\w*$/.test(word) ? word.toLowerCase() : plain(word)) ?? [];
}
const monthsBegunBy = byBeginning(MONTHS);

/** Monday is 1. "So" is Sunday in German and Saturday in Polish, so it gives both. */
export const weekdaysNamed = byBeginning(WEEKDAYS);

/** From 1. Any beginning of three letters or more will do. */
export const monthNamed = (word: string): number | undefined =>
  word.length > 2 ? monthsBegunBy(word)[0] : undefined;

/** In free text only a whole name counts: "list" isn't "listopad". */
export const monthsIn = (text: string): number[] =>
  nameWords(text.replace(/\d+/g, ' ')).flatMap(word =>
    numbersOf(MONTHS, name => name === word)
  );
