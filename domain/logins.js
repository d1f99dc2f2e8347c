import { RuleError } from './errors.js';

/** The form in which logins are compared. */
export const loginKeyOf = login => login.trim().normalize('NFKC').toLowerCase();

/** The refusal for a login and password that do not match. */
export const wrongPassword = () => new RuleError('wrong_password', 'Wrong login or password');
