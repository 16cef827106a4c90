// Closed and changed stops, in German.

import type { Words } from '../translation';

export const stops: Words['stops'] = {
  closed: 'Die Haltestelle {{stop}} ist von {{from}} bis {{until}} gesperrt',
  closedOneDay: 'Die Haltestelle {{stop}} ist am {{date}} gesperrt',
  closedLabel: 'Gesperrt',
  because: '{{closed}} ({{reason}})',
  useInstead: 'Ersatzhaltestelle: {{stop}}',
  meetInstead: 'Vorübergehender Treffpunkt: {{place}}',
  closedTitle: 'Ihre Haltestelle ist vorübergehend gesperrt',
  reopenedTitle: 'Ihre Haltestelle wird wieder bedient',
  reopened: 'Die Sperrung der Haltestelle {{stop}} ist aufgehoben',
  replacedTitle: 'Ihre Stammhaltestelle hat sich geändert',
  replaced: 'Die Haltestelle {{stop}} entfällt. Ihre neue Haltestelle: {{to}}',
  chooseAnother: 'Im Profil können Sie eine andere wählen',
  firstStop: 'erster Halt {{stop}} um {{time}}',
  removed: 'Halt entfällt: {{stops}}',
  added: 'Zusätzlicher Halt: {{stops}}',
  changed: 'Zeit, Name oder Ort geändert: {{stops}}',
};
