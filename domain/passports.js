/**
 * A customer, or a review of one who was held, with no passport. Any other record is unchanged.
 * A phone stores records only in this form.
 */
export const withoutPassport = ({ passport, ...record }) =>
  record.body?.passport ? { ...record, body: withoutPassport(record.body) } : record;
