// Hermes has no Intl.PluralRules, which a browser would hide from us.

test('counts keep their plurals', () => {
  const { PluralRules } = Intl;
  Object.assign(Intl, { PluralRules: undefined });
  const { i18n } = require('../../src/i18n/i18n');
  const texts = [0, 1, 2].map(count => i18n.t('booking.seatsLeft', { count }));
  Object.assign(Intl, { PluralRules });

  expect(texts).toEqual(['0 seats left', '1 seat left', '2 seats left']);
});
