// German, with “Sie”. Names of people and stops are never declined.
//
// trip: Fahrt, route: Linie, seat: Platz, pickup: Einstieg, drop-off: Ausstieg,
// home stop: Stammhaltestelle, roster: Schichtplan, extra trip: Sonderfahrt,
// request: Antrag, no-show: versäumt, driver: Fahrpersonal, slip: Anmeldezettel,
// transport admin: Fahrdienst, transport desk: Leitstelle.
// A seat is “storniert”, and a trip “fällt aus”.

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
