import { SITE_ID } from './builders';
import { pressByRole, renderApp } from './renderApp';

const POST_ROUTE = `POST /sites/${SITE_ID}/commands`;

/** Opens Control; `reply` answers each posted command. */
export async function renderControl({ reply = { status: 'pending' }, routes, ...options } = {}) {
  const app = await renderApp({ ...options, routes: { [POST_ROUTE]: reply, ...routes } });
  await pressByRole('tab', /Control/);
  return {
    ...app,
    listSentCommands: () => app.server.listRequests(POST_ROUTE).map(({ body }) => body),
  };
}

export function selectBackupReserve() {
  return pressByRole('radio', /Backup reserve/);
}
