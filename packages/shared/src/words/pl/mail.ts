// Mail and text messages, in Polish.

import type { Words } from '../translation';

export const mail: Words['mail'] = {
  sentTo: 'Do: {{name}}. Od: Shiftline, {{organisation}}.',
  code: {
    subject: '{{code}} to Twój kod Shiftline',
    heading: 'Twój kod logowania',
    text: '{{code}} to Twój kod Shiftline. Nikomu go nie podawaj. Jeśli nie zadziała, użyj kodu zapasowego {{backupCode}}',
    use: 'Wpisz go w Shiftline w ciągu {{minutes}} minut. Działa jeden raz.',
    backup:
      'Jeśli nie zadziała, w ciągu {{minutes}} minut użyj kodu zapasowego:\n{{backupCode}}',
    warning:
      'Jeśli to nie Ty prosisz o kod, zignoruj tę wiadomość. Nie podawaj kodu nikomu, nawet działowi transportu.',
  },
  invitation: {
    subject: '{{organisation}}: Twoje konto Shiftline',
    heading: 'Witamy w Shiftline',
    ready:
      'Firma {{organisation}} organizuje przewozy pracownicze w Shiftline. Twoje konto jest gotowe. {{purpose}}',
    purpose: {
      rider:
        'Rezerwuj przejazdy do pracy i do domu, sprawdzaj, kiedy i gdzie wsiąść, i śledź autobus na mapie.',
      manager:
        'Rezerwuj przejazdy do pracy i do domu oraz zatwierdzaj dodatkowe kursy swojego zespołu.',
      driver:
        'Sprawdzaj swoje kursy, przystanki i pasażerów oraz pokazuj kod skanowany przy wejściu.',
    },
    inApp:
      'Otwórz aplikację Shiftline, wpisz {{email}} i poproś o kod logowania. Potem możesz ustawić hasło.',
  },
  notice: {
    subject: '{{title}}: {{when}}',
    text: 'Shiftline: {{title}}\n{{body}}',
    textEnding: '… Więcej w aplikacji',
    decideInApp: 'Rozpatrz go w aplikacji, w zakładce Wnioski',
    detailsInApp: 'Szczegóły kursów znajdziesz w aplikacji',
    footnote:
      'Wysyłamy e-mail, bo aplikacja w Twoim telefonie nie pokazała tego powiadomienia.',
  },
};
