// Who is signed in, and where they work.

import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../context/SessionContext';
import { dotted } from '../../helpers/words';

/** `detail` is a rider's route, or a driver's role. */
export function IdentityCard({ detail }: { detail: string | undefined }) {
  const { fullName, email, organisation } = useAccount();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={fullName} size={52} />}
        title={fullName}
        subtitle={dotted(organisation.name, detail)}
        note={email}
      />
    </ListCard>
  );
}
