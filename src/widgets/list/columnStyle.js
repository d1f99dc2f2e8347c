/**
 * A column's box, shared by the header and the rows. The first column takes the space that is left;
 * the others fit their content unless they declare `flex`.
 */
export const columnStyle = ({ flex, align }, index) => {
  const alignItems = align === 'right' ? 'flex-end' : 'flex-start';
  if (flex || index === 0) return { flex: flex ?? 1, alignItems };
  return { maxWidth: '58%', alignItems };
};
