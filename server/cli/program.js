import { Command, Option } from 'commander';
import { EXPORT_LANGUAGES } from '../export/words.js';
import { addCompany, replacePassword } from './commands/access.js';
import { backUp, restore } from './commands/backups.js';
import { check } from './commands/check.js';
import { demo } from './commands/demo.js';
import { exportWorkbook } from './commands/exportWorkbook.js';
import { importProducts } from './commands/importProducts.js';
import { serve } from './commands/serve.js';
import {
  backupOptions,
  calendarDay,
  knownEncoding,
  listenOptions,
  storageOf,
  storageOptions,
} from './options.js';

const required = (flags, description) => new Option(flags, description).makeOptionMandatory();

const subcommands = webRoot => [
  {
    usage: 'serve',
    summary: 'serve the API and the browser build of the app',
    options: [...listenOptions(webRoot), ...backupOptions()],
    run: serve,
  },
  {
    usage: 'demo',
    summary: 'serve a separate sample shop, and print a login for each role',
    options: [...listenOptions(webRoot), new Option('--fresh', 'make the sample shop anew')],
    run: demo,
  },
  {
    usage: 'create-company',
    summary: 'add a company and its owner; the password is asked for, or read from standard input',
    options: [
      required('--name <name>', "the company's name"),
      required('--login <login>', "the owner's login"),
      new Option('--owner-name <name>', "the owner's name, as receipts show it"),
    ],
    run: addCompany,
  },
  {
    usage: 'reset-password',
    summary: "set an employee's password; it is asked for, or read from standard input",
    options: [required('--login <login>', "the employee's login")],
    run: replacePassword,
  },
  {
    usage: 'import-products <file>',
    summary: 'add the products and opening stock in a CSV or XLSX file that the shop lacks',
    options: [
      required('--login <login>', "an owner's login"),
      new Option('--warehouse <name>', 'where the opening stock is'),
      new Option(
        '--column <meaning=title>',
        'names a column, as in price=Опт; may be repeated'
      ).argParser((pair, earlier = []) => [...earlier, pair]),
      new Option('--dry-run', 'show how the rows are read, and change nothing'),
      new Option('--list-all', 'print every row and note, not only the first 50'),
      new Option('--encoding <name>', 'of a CSV file').argParser(knownEncoding).default('utf-8'),
      new Option('--sheet <name>', 'of a workbook that has several catalogues'),
      new Option('--decimal-mark <mark>', 'settles numbers such as 1,250').choices([',', '.']),
    ],
    run: importProducts,
  },
  {
    usage: 'export <file>',
    summary: 'write sales, returns, cash, stock and debts to an XLSX workbook',
    options: [
      required('--login <login>', "an owner's login"),
      new Option('--from <day>', 'the first day, such as 2027-01-01').argParser(calendarDay),
      new Option('--to <day>', 'the last day').argParser(calendarDay),
      new Option('--language <code>', 'of its titles').choices(EXPORT_LANGUAGES).default('en'),
      new Option('--force', 'replace the file if it exists'),
    ],
    run: exportWorkbook,
  },
  {
    usage: 'backup <file>',
    summary: 'save a verified copy of the embedded database, even while it is served',
    options: [new Option('--force', 'replace the file if it exists')],
    run: backUp,
  },
  {
    usage: 'restore <file>',
    summary: 'go back to a backup; stop the server first',
    options: [new Option('--force', 'replace the present data without asking')],
    run: restore,
  },
  {
    usage: 'check',
    summary: 'look for damage, and recompute every balance from the ledgers',
    options: [],
    run: check,
  },
];

/** The `store-warehouse` command line. Each `run` gets its options, `file` and `storage`. */
export const buildProgram = ({ version, webRoot }) => {
  const program = new Command('store-warehouse')
    .description('The server of Store Warehouse Management')
    .version(version);
  for (const { usage, summary, options, run } of subcommands(webRoot)) {
    const command = program.command(usage).description(summary);
    [...options, ...storageOptions()].forEach(option => command.addOption(option));
    command.action(() =>
      run({ ...command.opts(), file: command.args[0], storage: storageOf(command) })
    );
  }
  return program;
};
