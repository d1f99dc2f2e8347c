import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { emptyRows, productRows, workbookOf } from '../support/workbookXml.js';
import { runBin, scratchFolder } from './runBin.js';
import { OWNER, createCompany } from './shopClient.js';

const LAST_LINE = 1_048_576;

const data = ['--data', scratchFolder()];
beforeAll(() => createCompany(data));

const lastProduct = `<row r="${LAST_LINE}"><c><v>7</v></c><c><v>9</v></c><c r="XFD${LAST_LINE}"><v>1</v></c></row>`;

test.each([
  [
    'one formatted cell in its last row',
    'xlsx',
    () => workbookOf(productRows(1) + emptyRows(LAST_LINE, 1)),
    1,
  ],
  [
    'formatted rows under its products',
    'xlsx',
    () => workbookOf(productRows(100) + emptyRows(102, 150_000)),
    100,
  ],
  ['a filled cell in its far corner', 'xlsx', () => workbookOf(productRows(1) + lastProduct), 2],
  ['a million empty lines', 'csv', () => `name;price\nFan;9${'\n;;\n'.repeat(500_000)}`, 1],
])('a file with %s is read in a 96 MB heap', async (_name, extension, content, count) => {
  const file = join(scratchFolder(), `goods.${extension}`);
  writeFileSync(file, content());
  const env = { NODE_OPTIONS: '--max-old-space-size=96' };
  const args = ['import-products', file, ...data, '--login', OWNER.login, '--dry-run'];
  expect((await runBin(args, { env })).stdout).toContain(`Would add: ${count}.`);
});
