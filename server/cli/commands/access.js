import { createCompany } from '../../companies/createCompany.js';
import { resetPassword } from '../../employees/resetPassword.js';
import { askNewPassword } from '../prompts.js';
import { withDatabase } from '../withDatabase.js';

/** `create-company`: a company and its owner. */
export const addCompany = async ({ storage, name, ownerName, login }) => {
  const password = await askNewPassword();
  const { company, employee } = await withDatabase({ ...storage, create: true }, database =>
    createCompany({ database }, { name, ownerName, login, password })
  );
  console.log(`Created "${company.name}". Its owner signs in as ${employee.login}.`);
};

/** `reset-password`: the way back in. */
export const replacePassword = ({ storage, login }) =>
  withDatabase(storage, async database => {
    const employee = await resetPassword({ database }, { login, password: await askNewPassword() });
    console.log(`${employee.login} has a new password, and is signed out everywhere.`);
  });
