import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, extname } from 'node:path';

import { RuleError } from '../../../domain/errors.js';
import { formatAmount } from '../../../domain/format.js';
import { exportBooks } from '../../export/exportBooks.js';
import { withDatabase } from '../withDatabase.js';

const checkTarget = (file, force) => {
  if (extname(file).toLowerCase() !== '.xlsx') {
    throw new RuleError('invalid', 'The books are written as a workbook. End its name with .xlsx.');
  }
  if (!existsSync(dirname(file))) {
    throw new RuleError('not_found', `The folder ${dirname(file)} does not exist.`);
  }
  if (existsSync(file) && !force) {
    throw new RuleError('duplicate', `${file} exists. Name another file, or add --force.`);
  }
};

/** `export`: the books of a period as a workbook, which appears whole or not at all. */
export const exportWorkbook = async ({ storage, file, force, ...request }) => {
  checkTarget(file, force);
  const partial = `${file}.partial`;
  const output = (await open(partial, 'w')).createWriteStream({ flush: true });
  try {
    const { saleCount, sold, returned } = await withDatabase(storage, database =>
      exportBooks({ database, clock: Date }, request, output)
    );
    await rename(partial, file);
    const [soldText, returnedText] = [sold, returned].map(sum => formatAmount(sum, 'UZS'));
    console.log(
      `Saved ${file}. Sales: ${saleCount}, for ${soldText} UZS. Returned: ${returnedText} UZS.`
    );
  } finally {
    output.destroy();
    await rm(partial, { force: true });
  }
};
