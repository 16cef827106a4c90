// Waiting lists, in German.

import type { AppWords } from '../../translation';

export const waitlist: AppWords['waitlist'] = {
  title: 'Auf der Warteliste',
  place: {
    first: 'Nr.\u00A01',
    second: 'Nr.\u00A02',
    third: 'Nr.\u00A03',
    later: 'Nr.\u00A0{{place}}',
  },
  inLine: 'Warteliste {{place}}',
  wouldBe: 'Sie wären {{place}} der Warteliste',
  youAre: 'Sie sind {{place}} der Warteliste',
  promise: {
    sameDay:
      'Wird bis {{time}} ein Platz frei, buchen wir ihn und sagen Bescheid.',
    dayBefore:
      'Wird bis {{time}} am Vortag ein Platz frei, buchen wir ihn und sagen Bescheid.',
    earlier:
      'Wird bis {{day}}, {{time}} ein Platz frei, buchen wir ihn und sagen Bescheid.',
  },
  replaces: 'Bis dahin behalten Sie Ihren Platz um {{time}}, {{day}}.',
  join: 'Auf die Warteliste',
  leave: {
    action: 'Liste verlassen',
    title: 'Warteliste verlassen?',
    confirm: 'Ja, verlassen',
    keep: 'Weiter warten',
  },
  joined:
    'Sie sind {{place}} der Warteliste. Noch haben Sie keinen Platz in diesem Bus.',
  left: 'Sie haben die Warteliste verlassen',
  howLong: {
    title: 'Wie lange möchten Sie warten?',
    until: 'Bis {{time}}, {{day}}',
    rested: 'Sie wissen vor dem Schlafen, ob Sie einen Platz haben',
    closing: 'Bis Buchungsschluss. Der Platz kann kommen, während Sie schlafen',
  },
  otherBus: {
    to_work: 'Auch um {{time}} zur Arbeit',
    to_home: 'Auch um {{time}} nach Hause',
    arrives: 'Ankunft {{time}}',
  },
};
