// What people typed passes through the app's wording unchanged.

import { describeNotice } from '@shiftline/shared/words/noticeText';
import { checkValuesStayText } from '../../shared/test/support/valuesStayText';
import { noticeText } from '../src/helpers/text';
import { i18n } from '../src/i18n/i18n';

const ODD_TEXTS = ['{{from}}', '{{time}}', '$t(common.back)', '$& <b>'];

test.each(ODD_TEXTS)('%s stays text, in the app as in mail', text => {
  const notice = {
    kind: 'trip_changed',
    payload: {
      direction: 'to_work',
      routeName: 'North line',
      pickupAt: '2027-01-13T04:18:00Z',
      stopName: text,
      laterPickups: [],
      changes: [{ field: 'stop', from: 'Mill Lane', to: text }],
    },
  };
  const inApp = noticeText(notice, 'Europe/Berlin');

  expect(inApp.body).toContain(`Your stop is now ${text} (was Mill Lane)`);
  expect(inApp).toEqual(describeNotice(notice, 'Europe/Berlin'));
  expect(i18n.t('ride.tripName.to_work', { route: text, time: '05:00' })).toBe(
    `${text} · 05:00 to work`
  );
});

test('whatever a value holds, each of the app’s texts shows it as it is', () => {
  const texts = i18n.getResourceBundle('en', 'translation');
  expect(checkValuesStayText(texts, i18n.t)).toBeGreaterThan(200);
});

test('the app’s Spanish gives a time its article', () => {
  const at = time => i18n.t('driver.start.question', { time, lng: 'es' });
  expect(at('01:18')).toBe('¿Iniciar el viaje de la 01:18?');
  expect(at('05:10')).toBe('¿Iniciar el viaje de las 05:10?');
});
