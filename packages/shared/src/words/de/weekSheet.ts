// The printed week, in German.

import type { Words } from '../translation';

export const weekSheet: Words['weekSheet'] = {
  title: 'Ihre Busse, {{dates}}',
  staffNumber: 'Nr. {{number}}',
  day: 'Tag',
  arrives: 'Ankunft {{time}}, {{stop}}',
  noSeat: 'Nicht gebucht',
  away: 'Abwesend',
  advice:
    'Seien Sie fünf Minuten vorher an der Haltestelle. Nennen Sie beim Einsteigen Ihren Namen, dann werden Sie eingecheckt.',
  changesByPhone:
    'Zum Umbuchen oder Stornieren rufen Sie die Leitstelle an: {{phone}}',
  changesInPerson:
    'Zum Umbuchen oder Stornieren wenden Sie sich an den Fahrdienst.',
  emergency: 'Im Notfall: {{phone}}',
  printed:
    'Gedruckt am {{when}}. Spätere Änderungen stehen nicht auf diesem Blatt.',
};
