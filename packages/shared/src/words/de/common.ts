// Lists, in German.

import type { Words } from '../translation';

export const common: Words['common'] = {
  and: '{{rest}} und {{last}}',
  or: '{{rest}} oder {{last}}',
  more: '{{rest, number}} weitere',
};
