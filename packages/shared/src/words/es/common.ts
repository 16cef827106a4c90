// Lists, in Spanish.

import type { Words } from '../translation';

export const common: Words['common'] = {
  and: '{{rest}} y {{last}}',
  or: '{{rest}} o {{last}}',
  more: '{{rest, number}} más',
};
