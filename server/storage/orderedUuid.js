import { randomUUID } from 'node:crypto';

const IDS_PER_MS = 0x1000;

let lastMs = 0;
let counter = 0;

/** A version 7 UUID. Each sorts after the last, so that indexes grow at their end. */
export const orderedUuid = () => {
  const ms = Math.max(Date.now(), counter + 1 < IDS_PER_MS ? lastMs : lastMs + 1);
  counter = ms === lastMs ? counter + 1 : 0;
  lastMs = ms;
  const time = ms.toString(16).padStart(12, '0');
  const order = counter.toString(16).padStart(3, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${order}${randomUUID().slice(18)}`;
};
