// Lists, in Polish.

import type { Words } from '../translation';

export const common: Words['common'] = {
  and: '{{rest}} i {{last}}',
  or: '{{rest}} lub {{last}}',
  more: 'jeszcze {{rest, number}}',
};
