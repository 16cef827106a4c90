// Hermes has no Intl.PluralRules, which a browser would hide from us.

const { PluralRules } = Intl;
Object.assign(Intl, { PluralRules: undefined });
const { i18n } = require('../../src/i18n/i18n');

afterAll(() => void Object.assign(Intl, { PluralRules }));

const seatsLeft = (lng: string, counts: number[]) =>
  counts.map(count => i18n.t('booking.seatsLeft', { count, lng }));

test('counts keep their plurals', () => {
  expect(seatsLeft('en', [0, 1, 2])).toEqual([
    '0 seats left',
    '1 seat left',
    '2 seats left',
  ]);
  expect(seatsLeft('pl', [0, 1, 2, 5, 12, 22])).toEqual([
    '0 wolnych miejsc',
    '1 wolne miejsce',
    '2 wolne miejsca',
    '5 wolnych miejsc',
    '12 wolnych miejsc',
    '22 wolne miejsca',
  ]);
});
