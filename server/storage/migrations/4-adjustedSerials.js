import { sql } from 'kysely';

const codesOfTouched = async (db, tenant, touched) => {
  const units = [];
  for (const [type, id] of JSON.parse(touched).map(key => key.split('/'))) {
    if (type !== 'serial') continue;
    const unit = db.selectFrom('serials').where(eb => eb.and({ tenant, id }));
    units.push(JSON.parse((await unit.select('codes').executeTakeFirstOrThrow()).codes));
  }
  return units;
};

/**
 * Lets an adjustment keep the codes of its units. Those of earlier adjustments are in the log, which
 * lists the units that were written off, and then those that were found.
 */
export const addAdjustedSerials = async db => {
  await sql`alter table movements add column serials text`.execute(db);
  for (const { tenant } of await db.selectFrom('companies').select('tenant').execute()) {
    const adjustments = await db
      .selectFrom('movements')
      .select(['seq', 'n', 'qtyDelta'])
      .where('tenant', '=', tenant)
      .where('type', '<>', sql.lit('sale'))
      .where('type', '=', 'adjust')
      .where('productId', 'in', ({ selectFrom }) =>
        selectFrom('products')
          .select('id')
          .where(eb => eb.and({ tenant, serialTracked: 1 }))
      )
      .execute();
    for (const { seq, n, qtyDelta } of adjustments) {
      const logged = db.selectFrom('commands').where(eb => eb.and({ tenant, seq }));
      const { touched } = await logged.select('touched').executeTakeFirstOrThrow();
      const units = await codesOfTouched(db, tenant, touched);
      const lostCount = (units.length - qtyDelta / 1000) / 2;
      const serials = { serialsOut: units.slice(0, lostCount), serialsIn: units.slice(lostCount) };
      await db
        .updateTable('movements')
        .set({ serials: JSON.stringify(serials) })
        .where(eb => eb.and({ tenant, seq, n }))
        .execute();
    }
  }
};
