import { hash } from 'node:crypto';

const COUNTER_DIGITS = 5;

/**
 * Gives `newId(type)`, whose UUIDs follow from a command's clientId. So a write that runs again after
 * a restore makes the records that other phones' work already names. Those of one type sort in order.
 */
export const createDerivedIds = clientId => {
  const byType = new Map();
  return type => {
    if (!byType.has(type))
      byType.set(type, { count: 0, hex: hash('sha256', `${clientId} ${type}`) });
    const ids = byType.get(type);
    const { hex } = ids;
    const counter = (ids.count++).toString(16).padStart(COUNTER_DIGITS, '0');
    const [first, second, third] = [hex.slice(0, 3), hex.slice(3, 6), hex.slice(6, 13)];
    return `${clientId.slice(0, 13)}-8${first}-8${second}-${third}${counter}`;
  };
};
