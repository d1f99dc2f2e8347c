import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { RuleError } from '../../domain/errors.js';
import { calendarDate } from '../../domain/schemas/fields.js';

/** An option that the environment can also set: `--tls-key` is STORE_WAREHOUSE_TLS_KEY. */
const setting = (flags, description) => {
  const option = new Option(flags, description);
  return option.env(`STORE_WAREHOUSE_${option.name().toUpperCase().replaceAll('-', '_')}`);
};

const wholeNumberUpTo = most => text => {
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from 0 to ${most}.`);
};

// An empty --host would listen on every address, and an empty --data use the current folder.
const filled = text => {
  if (text.trim() !== '') return text;
  throw new InvalidArgumentError('It may not be empty.');
};

const addressList = text => {
  const addresses = text.split(',').map(address => address.trim());
  if (addresses.every(address => isIP(address.replace(/\/\d+$/, '')))) return addresses;
  throw new InvalidArgumentError('Give IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8.');
};

/** Where the shop's data is; every subcommand takes these. */
export const storageOptions = () => [
  setting('--data <dir>', 'folder of the embedded database')
    .argParser(filled)
    .default(join(homedir(), 'store-warehouse-data'), '~/store-warehouse-data'),
  setting('--database-url <url>', 'PostgreSQL database to use instead'),
];

/** How the server is reached. */
export const listenOptions = webRoot => [
  setting('--port <n>', 'port to listen on; 0 takes a free one')
    .argParser(wholeNumberUpTo(65535))
    .default(8080),
  setting('--host <address>', 'address to listen on; 0.0.0.0 is all of them')
    .argParser(filled)
    .default('127.0.0.1'),
  // No setting: STORE_WAREHOUSE_LAN=0 would turn it on, as any value does.
  new Option('--lan', "serve HTTPS to phones on the shop's Wi-Fi, and print a QR code for them")
    .implies({ host: '0.0.0.0' })
    .conflicts(['tlsCert', 'tlsKey']),
  setting('--tls-cert <file>', 'certificate chain for HTTPS (PEM)'),
  setting('--tls-key <file>', 'private key for HTTPS (PEM)'),
  setting('--trust-proxy <addresses>', 'reverse proxies whose X-Forwarded headers count').argParser(
    addressList
  ),
  setting('--web-root <dir>', 'browser build to serve').default(webRoot, 'the bundled one'),
  setting('--log-level <level>', 'how much to log')
    .choices(['silent', 'error', 'warn', 'info'])
    .default('warn'),
];

/** Where the server's own backups go, and how many it keeps. */
export const backupOptions = () => [
  setting(
    '--backup-dir <dir>',
    'existing folder for daily backups (default: "backups" in the data folder)'
  ).argParser(filled),
  setting('--keep-backups <n>', 'daily backups to keep; 0 turns them off')
    .argParser(wholeNumberUpTo(3650))
    .default(14),
];

/** Parses `--encoding`. */
export const knownEncoding = name => {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError('Give a name such as utf-8, windows-1251 or utf-16le.');
  }
};

/** Parses `--from` and `--to`. */
export const calendarDay = text => {
  if (calendarDate.safeParse(text).success) return text;
  throw new InvalidArgumentError('Give a day as year-month-day, such as 2027-01-31.');
};

const STRENGTH = { cli: 2, env: 1 };

/** The chosen storage, `{ dataDir }` or `{ databaseUrl }`. A flag wins over the environment. */
export const storageOf = command => {
  const { data, databaseUrl } = command.opts();
  const strength = name => STRENGTH[command.getOptionValueSource(name)] ?? 0;
  if (!databaseUrl || strength('data') > strength('databaseUrl')) return { dataDir: resolve(data) };
  if (strength('data') === strength('databaseUrl')) {
    throw new RuleError('invalid', 'Give either --data or --database-url, not both.');
  }
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new RuleError('invalid', '--database-url must begin with postgres://');
  }
  return { databaseUrl };
};
