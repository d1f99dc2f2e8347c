import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;
if (!TEST_DATABASE_URL) {
  throw new Error(
    'Set TEST_DATABASE_URL to a scratch cluster, or run: scripts/withPostgres.sh npm run test:postgres'
  );
}

const names = [];

/** Runs one statement as the cluster's superuser. */
export const administer = async (statement, values) => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
};

afterAll(() => Promise.all(names.map(name => administer(`DROP DATABASE ${name} WITH (FORCE)`))));

/** The URL of an empty database, which is dropped when the file's tests end. */
export const scratchDatabase = async () => {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  names.push(name);
  return Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
};
