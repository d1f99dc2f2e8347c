import { createCompany } from '../../../server/companies/createCompany.js';
import { startServer } from '../../support/browser/startServer.js';
import { openBackOffice } from '../../support/browser/startShop.js';
import { PASSWORD } from '../../support/testServer.js';

/** A real server whose company has an owner and nothing else. */
export const startEmptyShop = async () => {
  const server = await startServer();
  const backOffice = await openBackOffice(server);
  await createCompany(backOffice.services, { name: 'Baraka', login: 'owner', password: PASSWORD });
  return { server, owner: await backOffice.signIn('owner') };
};
