// Starts the slowest test files first, so that none is left running alone at
// the end. In a fresh clone Vitest has no timings, and goes by a file's size.

import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Each name is the end of a file's path, without `.test.ts`. */
export const slowFirst = (names: string[]) =>
  class extends BaseSequencer {
    override async sort(files: TestSpecification[]) {
      const slow = names.flatMap(name =>
        files.filter(({ moduleId }) => moduleId.endsWith(`/${name}.test.ts`))
      );
      return [...new Set([...slow, ...(await super.sort(files))])];
    }
  };
