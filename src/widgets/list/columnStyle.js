import { StyleSheet } from 'react-native';

/**
 * A column's box, shared by the header and the rows. The first column takes the space that is left;
 * the others fit their content unless they declare `flex`.
 */
export const columnStyle = ({ flex, align }, index) => [
  align === 'right' ? styles.right : styles.left,
  flex ? { flex } : styles[index === 0 ? 'rest' : 'fitted'],
];

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  rest: { flex: 1 },
  fitted: { maxWidth: '58%' },
});
