// Leads from one step of the set-up to the next, without a detour to Today.

import { useLocation } from 'react-router';
import { Banner } from '../../components/Banner';
import { useSetupProgress } from './useSetupProgress';

export function NextStepBanner() {
  const { next, tally } = useSetupProgress() ?? {};
  const { pathname } = useLocation();
  if (!next || next.to === pathname) return null;
  return (
    <Banner
      tone="accent"
      remedy={{ label: `Next: ${next.title}`, to: next.to }}
    >
      <b>Getting your first trip ready:</b> {tally}
    </Banner>
  );
}
