// Server data about reports and no-shows.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import { countOf } from '@shiftline/shared/rules/counts';
import { useApiMutation, useApiQuery, type Input } from './api';

export const useProblems = (
  query: Input<typeof adminProblemsApi.list>['query']
) => useApiQuery(adminProblemsApi.list, { query });

export const useExcuse = () =>
  useApiMutation(adminProblemsApi.excuse, {
    toast: ({ changed }) => `${countOf(changed, 'no-show')} excused`,
  });
