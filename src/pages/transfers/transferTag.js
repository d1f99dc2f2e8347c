const STATUS_TONES = { sent: 'accent', accepted: 'good', partial: 'bad', cancelled: 'plain' };

/** A transfer's status as the props of a `StatusTag`. */
export const transferTag = ({ status }, t) => ({
  label: t(`stock:transfers.statuses.${status}`),
  tone: STATUS_TONES[status],
});
