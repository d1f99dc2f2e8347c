/** Gives sold lines, each a `{ saleNumber, position, cost }`, their corrected costs. */
export const changeLineCosts = async ({ tables }, lines) => {
  for (const { saleNumber, position, cost } of lines) {
    await tables.update('saleLines', { saleNumber, position }, { cost });
  }
};
