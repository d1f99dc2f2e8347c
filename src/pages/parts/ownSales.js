/** The sales that `commands` made, newest first, less those that are `listed` already. */
export const ownSales = (commands, listed = []) => {
  const listedIds = new Set(listed.map(sale => sale.id));
  return commands
    .map(({ answer, preview, pending }) => ({ ...(answer ?? preview), pending }))
    .filter(sale => !listedIds.has(sale.id))
    .reverse();
};
