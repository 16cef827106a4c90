// Managing people and their access.

import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { readCommitments } from '../../services/people/commitments';
import {
  issueTemporaryPassword,
  resendInvitation,
} from '../../services/people/grantAccess';
import {
  listDrivers,
  listUsers,
  readUser,
} from '../../services/people/readUsers';
import {
  addUser,
  assignUsers,
  editUser,
} from '../../services/people/manageUsers';
import { handle } from '../handle';

export const userRoutes = [
  handle(usersApi.list, ({ ctx, caller, query }) =>
    listUsers(ctx, caller, query)
  ),
  handle(usersApi.drivers, ({ ctx, caller, query }) =>
    listDrivers(ctx, caller, query)
  ),
  handle(usersApi.get, ({ ctx, caller, params }) =>
    readUser(ctx, caller, params.id)
  ),
  handle(usersApi.commitments, ({ ctx, caller, params }) =>
    readCommitments(ctx, caller, params.id)
  ),
  handle(usersApi.create, ({ ctx, caller, body }) =>
    addUser(ctx, caller, body)
  ),
  handle(usersApi.update, ({ ctx, caller, params, body }) =>
    editUser(ctx, caller, params.id, body)
  ),
  handle(usersApi.assign, ({ ctx, caller, body }) =>
    assignUsers(ctx, caller, body)
  ),
  handle(usersApi.invite, ({ ctx, caller, params }) =>
    resendInvitation(ctx, caller, params.id)
  ),
  handle(usersApi.issuePassword, ({ ctx, caller, params }) =>
    issueTemporaryPassword(ctx, caller, params.id)
  ),
];
