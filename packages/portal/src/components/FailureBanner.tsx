// Why a change didn't go through. Shows nothing without a failure.

import { describeFailure } from '../helpers/words';
import { Banner } from './Banner';

export function FailureBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="bad">{describeFailure(error)}</Banner> : null;
}
