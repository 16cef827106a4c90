// Managing people and their access.

import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { sendFile } from '../../middleware/files';
import { asBulk } from '../../services/context';
import { readCommitments } from '../../services/people/commitments';
import {
  issueSlip,
  issueSlips,
  previewSlips,
  resendInvitation,
} from '../../services/people/grantAccess';
import {
  addUser,
  assignUsers,
  editUser,
} from '../../services/people/manageUsers';
import {
  listDrivers,
  listUsers,
  readUser,
} from '../../services/people/readUsers';
import { exportPeople } from '../../services/reports/exportPeople';
import { asList, handle } from '../handle';

export const userRoutes = [
  handle(usersApi.list, ({ ctx, caller, query }) =>
    listUsers(ctx, caller, query)
  ),
  handle(usersApi.export, async ({ ctx, caller, query, response }) =>
    sendFile(response, await exportPeople(asBulk(ctx), caller, query))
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
  handle(slipsApi.preview, ({ ctx, caller, body }) =>
    previewSlips(ctx, caller, body)
  ),
  handle(slipsApi.issue, ({ ctx, caller, body }) =>
    asList(issueSlips(asBulk(ctx), caller, body.userIds))
  ),
  handle(slipsApi.issueOne, ({ ctx, caller, params }) =>
    issueSlip(ctx, caller, params.id)
  ),
];
