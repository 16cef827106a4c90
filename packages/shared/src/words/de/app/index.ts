// The phone’s screens in German.

import { auth } from './auth';
import { away } from './away';
import { booking } from './booking';
import { calendar } from './calendar';
import { common } from './common';
import { driver } from './driver';
import { history } from './history';
import { home } from './home';
import { inbox } from './inbox';
import { profile } from './profile';
import { requests } from './requests';
import { ride } from './ride';
import { trouble } from './trouble';
import { waitlist } from './waitlist';
import { week } from './week';

export const app = {
  auth,
  away,
  booking,
  calendar,
  common,
  driver,
  history,
  home,
  inbox,
  profile,
  requests,
  ride,
  trouble,
  waitlist,
  week,
};
