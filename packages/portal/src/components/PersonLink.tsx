// A person's name, as a link to their page.

import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { personPath } from '../helpers/paths';

export function PersonLink({ id, name }: { id: string; name: string }) {
  return (
    <Anchor component={Link} to={personPath(id)} inherit>
      {name}
    </Anchor>
  );
}
