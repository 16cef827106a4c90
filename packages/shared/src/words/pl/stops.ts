// Closed and changed stops, in Polish.

import type { Words } from '../translation';

export const stops: Words['stops'] = {
  closed: 'Przystanek {{stop}} jest nieczynny od {{from}} do {{until}}',
  closedOneDay: 'Przystanek {{stop}} jest nieczynny: {{date}}',
  closedLabel: 'Nieczynny',
  because: '{{closed}} ({{reason}})',
  useInstead: 'Przystanek zastępczy: {{stop}}',
  meetInstead: 'Tymczasowe miejsce zbiórki: {{place}}',
  closedTitle: 'Twój przystanek jest czasowo nieczynny',
  reopenedTitle: 'Twój przystanek jest czynny',
  reopened: 'Przystanek {{stop}} jest znów obsługiwany',
  replacedTitle: 'Twój stały przystanek się zmienił',
  replaced:
    'Przystanek {{stop}} nie jest już obsługiwany. Twój nowy przystanek: {{to}}',
  chooseAnother: 'Inny możesz wybrać w Profilu',
  firstStop: 'pierwszy przystanek {{stop}} o {{time}}',
  removed: 'Autobus pomija: {{stops}}',
  added: 'Autobus obsługuje też: {{stops}}',
  changed: 'Nowa godzina, nazwa lub miejsce: {{stops}}',
};
