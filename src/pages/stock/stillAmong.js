/** Those of `ids` that `serials` still has. A unit that has left the shelf has no row to untick. */
export const stillAmong = (serials, ids) =>
  ids.filter(id => serials.some(serial => serial.id === id));
