/** The tone of each status of a unit, in the order of a list: what is on the shelf comes first. */
export const STATUS_TONES = {
  in_stock: 'good',
  reserved: 'accent',
  in_transit: 'accent',
  sold: 'plain',
};

/** Whether a unit with this status has left the warehouse that its record names. */
export const isOffShelves = status => status === 'in_transit' || status === 'sold';
