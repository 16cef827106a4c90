// The server with its office on the same thread, so that both halves can be
// handed one movable clock and a stand-in mailer.

import {
  startOffice,
  type OfficeParts,
} from '../packages/server/src/office/startOffice';
import {
  startServer,
  type ServerParts,
} from '../packages/server/src/startServer';

export async function startOneThreadServer({
  admission,
  jobs,
  mailer,
  ...parts
}: Pick<ServerParts, 'admission'> & Omit<OfficeParts, 'publish'>) {
  const { office, port, stop } = await startServer(
    { ...parts, admission },
    publish => startOffice({ ...parts, jobs, mailer, publish })
  );
  return { ctx: office.ctx, port, stop };
}
