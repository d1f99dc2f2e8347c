export { forbidden } from '../../domain/errors.js';
export * from '../../domain/roles.js';
