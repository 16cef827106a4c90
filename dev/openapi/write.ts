// `npm run openapi`

import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { OPENAPI_FILE, openApiJson } from './document';

writeFileSync(OPENAPI_FILE, await format(openApiJson(), { parser: 'json' }));
