// Signing in, in Polish.

import type { AppWords } from '../../translation';

export const auth: AppWords['auth'] = {
  name: 'Shiftline',
  tagline: 'Twój dojazd do pracy i do domu.',
  email: 'E-mail',
  emailExample: 'nazwisko@firma.example',
  password: 'Hasło',
  signIn: 'Zaloguj się',
  signOut: 'Wyloguj się',
  useCode: 'Wyślij mi kod e-mailem',
  codeHelp:
    'Pierwszy raz lub nie pamiętasz hasła? Użyj kodu. Nie masz e-maila? Poproś dział transportu o kartę logowania.',
  reason: {
    refused: 'Nastąpiło wylogowanie. Zaloguj się ponownie.',
    unreadable:
      'Nie udało się odczytać zapisanego logowania. Otwórz aplikację jeszcze raz lub zaloguj się ponownie.',
  },
  unsaved:
    'Ten telefon nie może zapisać logowania. Aplikacja działa, ale po jej zamknięciu może być potrzebne ponowne logowanie.',
  code: {
    mail: {
      title: 'Sprawdź pocztę',
      sent: 'Jeśli adres {{email}} ma konto, kod jest w drodze. Jest ważny 10 minut.',
      help: 'Nie ma e-maila? Sprawdź spam. Jeśli nie masz konta, poproś o nie dział transportu.',
    },
    text: {
      title: 'Sprawdź SMS-y',
      sent: 'Jeśli Twój zakład wysyła SMS-y i zna Twój numer, kod jest w drodze. Jest ważny 10 minut.',
      help: 'Nie ma SMS-a? Poproś dział transportu o kartę logowania.',
    },
    label: 'Kod 6-cyfrowy',
    backupLabel: 'Kod zapasowy',
    backupHelp:
      'W najnowszej wiadomości od Shiftline jest długi kod zapasowy. Działa 30 minut, także po zbyt wielu próbach.',
    useBackup: 'Użyj kodu zapasowego',
    useDigits: 'Użyj kodu 6-cyfrowego',
    resend: 'Wyślij nowy kod',
    resendIn: 'Wyślij nowy kod za {{seconds}} s',
    resent: 'Nowy kod jest w drodze. Poprzednie już nie działają.',
  },
  slip: {
    title: 'Skanuj kartę logowania',
    hint: 'Skieruj aparat na kod na karcie',
    checking: 'Logowanie',
    foreign: 'To nie jest karta logowania. Poproś o nią dział transportu.',
    deniedMessage:
      'Shiftline potrzebuje aparatu, aby odczytać kartę. Nie robi zdjęć. Możesz też wrócić i wpisać login i hasło z karty.',
    unavailableMessage:
      'Zamknij inne aplikacje, które go używają, i spróbuj ponownie. Albo wróć i wpisz login i hasło z karty.',
  },
  portal: {
    title: 'Administracja jest w portalu',
    message:
      'Ta aplikacja jest dla pasażerów, kierowców i przełożonych. Liniami, kursami i kontami zarządzasz pod adresem {{address}}',
    open: 'Otwórz portal',
  },
  newPassword: {
    setTitle: 'Ustaw hasło',
    changeTitle: 'Zmień hasło',
    firstTitle: 'Ustaw swoje hasło',
    firstMessage:
      'Hasło z działu transportu było tymczasowe. Ustaw własne, aby przejść dalej.',
    note: 'Zapisanie hasła wyloguje Cię z pozostałych telefonów.',
    signInName: 'Następnym razem zaloguj się jako {{email}}',
    current: 'Obecne hasło',
    currentHint:
      'Nie pamiętasz? Zaloguj się ponownie kodem lub poproś dział transportu o kartę logowania.',
    temporaryHint: 'Tymczasowe, z Twojej karty.',
    label: 'Nowe hasło',
    hint: 'Co najmniej {{count}} znaków. Kilka słów łatwo zapamiętać.',
    save: 'Zapisz hasło',
    saved: 'Hasło zapisane',
    unconfirmed:
      'Brak potwierdzenia, więc hasło mogło się zmienić. Zapisz je ponownie, gdy wróci połączenie.',
  },
};
