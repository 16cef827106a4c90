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
import { forward } from '../forward';
import { asList, handle } from '../handle';

export const userRoutes = [
  forward(usersApi.list, listUsers),
  handle(usersApi.export, async ({ ctx, caller, query, response }) =>
    sendFile(response, await exportPeople(asBulk(ctx), caller, query))
  ),
  forward(usersApi.drivers, listDrivers),
  forward(usersApi.get, readUser),
  forward(usersApi.commitments, readCommitments),
  forward(usersApi.create, addUser),
  forward(usersApi.update, editUser),
  forward(usersApi.assign, assignUsers),
  forward(usersApi.invite, resendInvitation),
  forward(slipsApi.preview, previewSlips),
  handle(slipsApi.issue, ({ ctx, caller, body }) =>
    asList(issueSlips(asBulk(ctx), caller, body.userIds))
  ),
  forward(slipsApi.issueOne, issueSlip),
];
