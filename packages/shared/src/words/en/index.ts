// The catalogue in English, which every key and value is checked against.

import { activity, changes } from './activity';
import { calendar } from './calendar';
import { common } from './common';
import { fields } from './fields';
import { imports } from './imports';
import { mail } from './mail';
import { notices } from './notices';
import { refusals } from './refusals';
import { stops } from './stops';
import { weekSheet } from './weekSheet';
import { roster } from './roster';
import { slip } from './slip';

export const english = {
  activity,
  calendar,
  changes,
  common,
  fields,
  imports,
  mail,
  notices,
  refusals,
  roster,
  slip,
  stops,
  weekSheet,
};
