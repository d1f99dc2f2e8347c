import { sql } from 'kysely';

/** An amount of a row of `sales` in so'm, rounded half up as its `totalUzs` was. */
export const inUzs = amount =>
  sql`((${amount}) * case sales.currency when 'UZS' then 10000 else sales.rate end + 5000) / 10000`;

/** What a row of `saleLines`, named `line`, gave away, in its sale's currency. */
export const LINE_DISCOUNT = sql`case when "listTotal" > line.total then "listTotal" - line.total else 0 end`;

/** The total of a sold or returned `line` whose cost is not known. */
export const LINE_UNCOSTED = sql`case when line.cost is null then line.total else 0 end`;

/** What a returned `line` takes off the cost of goods sold. A faulty one's cost stays, as a loss. */
export const COST_RESTOCKED = sql`coalesce(line.cost, 0) * restock`;

/** A sum that stays a whole number on PostgreSQL too, and is 0 for no rows. */
export const wholeSum = figure => sql`cast(coalesce(sum(${figure}), 0) as bigint)`;
