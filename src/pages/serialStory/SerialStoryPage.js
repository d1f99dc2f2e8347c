import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { useQueryWords } from '../../parts/queries/useQueryWords.js';
import { STATUS_TONES, isOffShelves } from '../../parts/serials/serialStatus.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { CodeCorrectionSheet } from './CodeCorrectionSheet.js';
import { StoryEvent } from './StoryEvent.js';
import { useStory } from './useStory.js';

const UnitCard = ({ unit }) => {
  const { productName, codes, status, removed, warehouseId, reservedBy } = unit;
  const mayCorrect = useSelector(selectIsOwner) && !removed;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { t } = useTranslation('story');
  const place = useShop(shop => shop.get('warehouse', warehouseId)?.name, [warehouseId]);
  const holder = useShop(shop => shop.get('employee', reservedBy)?.name, [reservedBy]);
  const standing = [
    t(`stock:serialStatus.${status}`),
    !isOffShelves(status) && place,
    status === 'reserved' && holder,
  ];

  const correct = mayCorrect && (
    <GlyphButton
      icon="pencil-outline"
      label={t('shelves:correction.title')}
      onPress={() => setIsCorrecting(true)}
    />
  );

  return (
    <DetailSection title={productName} aside={correct}>
      <AppText tone="heading" selectable>
        {codes.join('\n')}
      </AppText>
      {removed ? (
        <StatusTag tone="bad" label={t('writtenOff')} />
      ) : (
        <StatusTag tone={STATUS_TONES[status]} label={standing.filter(Boolean).join(' · ')} />
      )}
      {isCorrecting && <CodeCorrectionSheet serial={unit} onClose={() => setIsCorrecting(false)} />}
    </DetailSection>
  );
};

const DebtNotice = ({ event: { partyName, debt } }) => {
  const { t } = useTranslation('story');
  const format = useFormat();
  const { openScreen } = useScreens();
  const { owed, daysOverdue, contractId } = debt;
  const words = [
    t('owes', { name: partyName, amount: format.money(owed) }),
    daysOverdue > 0 && t('money:collection.daysOverdue', { count: daysOverdue }),
  ];

  return (
    <NoticeBanner
      tone={daysOverdue > 0 ? 'bad' : 'accent'}
      text={words.filter(Boolean).join(', ')}
      onPress={contractId ? () => openScreen('ContractDetail', { contractId }) : undefined}
    />
  );
};

/** Where a unit is, what is still owed on it, and all that has happened to it. It leads to its return. */
export const SerialStoryPage = ({ route }) => {
  const { serialId } = route.params;
  const { t } = useTranslation('story');
  const { canOpen, openScreen } = useScreens();
  const { unit, events, query } = useStory(serialId);
  const { errorText, staleText } = useQueryWords(query);
  if (!unit) return <QueryView query={query} />;

  const isWithBuyer = unit.status === 'sold' && !unit.removed;
  const saleId = isWithBuyer && events.find(({ type }) => type === 'sold')?.document.id;
  const footer = saleId && canOpen('Return') && (
    <ActionButton
      icon="keyboard-return"
      label={t('takeBack')}
      onPress={() => openScreen('Return', { saleId, serialId })}
    />
  );
  const lack = query.error?.code === 'offline' ? t('offline') : errorText;

  return (
    <PageFrame scroll footer={footer}>
      <UnitCard unit={unit} />
      {events
        .filter(({ debt }) => debt)
        .map(event => (
          <DebtNotice key={event.document.id} event={event} />
        ))}
      {staleText || lack ? <NoticeBanner icon="history" text={staleText ?? lack} /> : null}
      {events.length > 0 && (
        <DetailSection>
          {events.map((event, index) => (
            <StoryEvent
              key={`${event.type} ${event.document?.id} ${event.at}`}
              event={event}
              isBuyBack={event.type === 'received' && events[index + 1]?.type === 'sold'}
            />
          ))}
        </DetailSection>
      )}
      {query.loading && !query.data && <BusyIndicator />}
    </PageFrame>
  );
};
