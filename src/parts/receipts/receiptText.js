// A receipt is `{ title, stamp?, sections, hasFooter? }`. A section is a list of rows, and a row is
// `{ label, value?, notes?, sum?, isTotal? }`, all in words already. Anything falsy is left out.

/** A receipt as it is printed: under the shop's name and header, and with nothing empty in it. */
export const printedReceipt = ({ title, stamp, sections, hasFooter }, company, t) => ({
  shopName: company?.name,
  header: company?.receiptHeader,
  title,
  stamp,
  sections: sections
    .filter(Boolean)
    .map(rows => rows.filter(Boolean))
    .filter(rows => rows.length > 0),
  footer: hasFooter && asLines([company?.receiptFooter, t('sale:receipt.notFiscal')]),
});

/** The texts that are not empty, one on each line. */
export const asLines = (texts = []) => texts.filter(Boolean).join('\n');

const rowText = ({ label, value, notes, sum }) =>
  sum
    ? asLines([label, asLines(notes), `${sum} = ${value}`])
    : asLines([[label, value].filter(Boolean).join(': '), asLines(notes)]);

/** A printed receipt as plain text. */
export const receiptText = ({ shopName, header, title, stamp, sections, footer }) => {
  const [first, ...others] = sections.map(rows => asLines(rows.map(rowText)));
  return [asLines([shopName, header, title, stamp, first]), ...others, footer]
    .filter(Boolean)
    .join('\n\n');
};
