// The whole catalogue. What this folder adds only admins read, so it isn't translated.

import { words } from '../index';
import { activity, changes } from './activity';
import { common } from './common';
import { fields } from './fields';
import { imports } from './imports';
import { mail } from './mail';
import { refusals } from './refusals';

export const english = {
  ...words,
  activity,
  changes,
  common,
  fields,
  imports,
  mail,
  refusals,
};
