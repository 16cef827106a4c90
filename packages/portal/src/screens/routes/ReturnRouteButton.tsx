// Makes a route's return in one click, and opens it to be checked.

import { Button, type ButtonProps } from '@mantine/core';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../hooks/queries/api';

export function ReturnRouteButton({
  routeId,
  ...button
}: ButtonProps & { routeId: string }) {
  const navigate = useNavigate();
  const create = useApiMutation(adminRoutesApi.createReturn, {
    toast: 'Return route created. Check its times and meeting points.',
  });
  return (
    <Button
      variant="light"
      loading={create.isPending}
      onClick={() =>
        create.run({ params: { id: routeId } }, ({ id }) =>
          navigate(`/routes/${id}`)
        )
      }
      {...button}
    >
      Create the return route
    </Button>
  );
}
