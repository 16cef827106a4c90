// Polish, with “Ty”. What people did is told impersonally, since the past tense
// has a gender. Names of people and stops are never declined.
//
// trip: kurs, route: linia, seat: miejsce, home stop: stały przystanek,
// roster: grafik, waiting list: kolejka, check in: potwierdzić wejście,
// request: wniosek, report: zgłoszenie, no-show: opuszczony, slip: karta logowania,
// transport admin: dział transportu, transport desk: dyspozytornia.
// A seat is “anulowane”, and a trip “odwołany”.

import { calendar } from './calendar';
import { common } from './common';
import { fields } from './fields';
import { mail } from './mail';
import { notices } from './notices';
import { refusals } from './refusals';
import { roster } from './roster';
import { slip } from './slip';
import { stops } from './stops';
import { weekSheet } from './weekSheet';

export const words = {
  calendar,
  common,
  fields,
  mail,
  notices,
  refusals,
  roster,
  slip,
  stops,
  weekSheet,
};
