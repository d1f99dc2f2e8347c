import { buildApp } from './buildApp.js';

export default () => buildApp();
