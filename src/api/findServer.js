import { RuleError } from '../../domain/errors.js';

const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\d][\p{L}\d._-]*|\[[\da-f:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?$/iu;
const MAX_PORT = 65_535;

const urlsOf = text => {
  const [, scheme, host, port, path = ''] = ADDRESS.exec(text.trim()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    throw new RuleError('bad_address', 'Type an address such as https://shop.example.uz');
  }
  const folder = path.replace(/\/+$/, '').replace(/\/api\/v1$/, '');
  const place = `${host.toLowerCase()}${port ? `:${port}` : ''}${folder}`;
  return (scheme ? [scheme.toLowerCase()] : ['https', 'http']).map(each => `${each}://${place}`);
};

/** The `{ serverUrl, needsCompany }` of the server at a typed address. HTTPS is tried first. */
export const findServer = async (client, text) => {
  const failures = [];
  for (const serverUrl of urlsOf(text)) {
    try {
      const { needsCompany } = await client.requestAt(serverUrl, 'GET', '/health');
      return { serverUrl, needsCompany };
    } catch (error) {
      if (error.details?.obstacle === 'untrusted') throw error;
      failures.push(error);
    }
  }
  const isStranger = ({ code, details }) => code !== 'offline' || details.cause === 'foreign';
  throw failures.some(isStranger)
    ? new RuleError('not_our_server', 'Something else answers at this address')
    : failures[0];
};
