// The catalogue in English, which every key and value is checked against.

import { activity, changes } from './activity';
import { common } from './common';
import { imports } from './imports';
import { mail } from './mail';
import { refusals } from './refusals';

export const english = { activity, changes, common, imports, mail, refusals };
