import { useSelector } from 'react-redux';

import { serialStatusAt } from '../../../domain/serialRules.js';
import { newestEventsFirst, tradeEvents } from '../../../domain/serialStory.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { selectEmployee } from '../../selectors/session.js';

const isSame = (one, other) => one.type === other.type && one.document?.id === other.document?.id;

const storyIn = (shop, serialId, reading) => {
  const serial = shop.get('serial', serialId);
  const trade = { sales: shop.recent('sale'), returns: shop.recent('return'), get: shop.get };
  return {
    unit: serial && {
      ...serial,
      status: serialStatusAt(serial, shop.now()),
      productName: shop.get('product', serial.productId)?.name,
    },
    events: tradeEvents(serialId, trade, reading),
  };
};

/**
 * A `unit` and its `events`. The phone's own sales and returns show at once, with no server and while
 * they wait to be sent. The `query` adds the rest.
 */
export const useStory = serialId => {
  const actor = useSelector(selectEmployee);
  const today = useToday();
  const query = useQuery(`/serials/${serialId}/story`);
  const own = useShop(shop => storyIn(shop, serialId, { actor, today }), [serialId, actor, today]);
  const told = [...(query.data?.events ?? [])].reverse();
  const events = [
    ...told.map(event => own.events.find(other => isSame(event, other)) ?? event),
    ...own.events.filter(event => !told.some(other => isSame(event, other))),
  ];
  return { unit: own.unit ?? query.data, events: newestEventsFirst(events), query };
};
