// Who is signed in, and where they work.

import { Card } from '../../components/Card';
import { Person } from '../../components/Person';
import { useAccount } from '../../context/SessionContext';
import { dotJoin } from '../../helpers/text';

/** `detail` is a rider's route, or a driver's role. */
export function IdentityCard({ detail }: { detail: string | undefined }) {
  const { fullName, email, organisation } = useAccount();
  return (
    <Card>
      <Person
        size="large"
        name={fullName}
        lines={[dotJoin(organisation.name, detail), email]}
      />
    </Card>
  );
}
