// Spanish, with “tú”. No text depends on a person’s gender.
//
// trip: viaje, route: línea, seat: plaza, pickup: recogida, drop-off: bajada,
// home stop: parada habitual, roster: cuadrante, check in: validar,
// request: solicitud, report: incidencia, no-show: falta, slip: hoja de acceso,
// transport admin: oficina de transporte, transport desk: central.
// A seat is “anulada”, and a trip “cancelado”.
// `{{time, article}}` puts “la” or “las” before a time.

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
