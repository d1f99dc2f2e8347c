import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { useFormat } from './useFormat.js';

const STATUS_TONES = { due: 'plain', partial: 'accent', paid: 'good', overdue: 'bad' };

/** A contract's items, one to a line, with their statuses where they have them. */
export const ScheduleTable = ({ schedule }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();

  return schedule.map(({ n, dueDate, amount, paid, status }) => (
    <DetailLine
      key={n}
      label={`${n}. ${format.day(dueDate)}`}
      value={format.money(amount)}
      note={paid > 0 && paid < amount ? t('schedule.partPaid', { paid: format.money(paid) }) : null}
    >
      {status && <StatusTag label={t(`schedule.status.${status}`)} tone={STATUS_TONES[status]} />}
    </DetailLine>
  ));
};
