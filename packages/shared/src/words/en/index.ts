// What the server, notices and printouts say to riders, drivers and managers.
// Every language has these texts, and those in app/.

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
