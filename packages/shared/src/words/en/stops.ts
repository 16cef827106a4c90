// What riders and drivers are told when stops close or change.

export const stops = {
  closed: '{{stop}} is closed from {{from}} to {{until}}',
  closedOneDay: '{{stop}} is closed on {{date}}',
  closedLabel: 'Closed',
  because: '{{closed}} ({{reason}})',
  useInstead: 'The bus stops at {{stop}} instead',
  meetInstead: 'Temporary meeting point: {{place}}',
  closedTitle: 'Your stop is closed for a while',
  reopenedTitle: 'Your stop is open',
  reopened: 'The closure of {{stop}} has been lifted',
  replacedTitle: 'Your home stop has changed',
  replaced: 'The bus no longer stops at {{stop}}. Your stop is now {{to}}',
  chooseAnother: 'You can choose another under Profile',
  firstStop: 'first stop {{stop}} at {{time}}',
  removed: 'No stop at {{stops}}',
  added: 'Now also stops at {{stops}}',
  changed: 'New time, name or place at {{stops}}',
} as const;
