import { closeAll } from './cleanUp.js';

afterEach(closeAll);
