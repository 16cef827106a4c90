// What a new route does to rostered seats. It shows nothing without a roster.

import { Banner } from '../../components/Banner';
import { useShifts } from '../../hooks/queries/shifts';

export function NewRouteWarning() {
  if (!useShifts().data?.usesRoster) return null;
  return (
    <Banner tone="warning">
      Rostered seats follow the route. Where it has no bus or no room for a
      shift, they are released and show as gaps under Roster. Riders are told.
    </Banner>
  );
}
