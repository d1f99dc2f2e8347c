import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';

const namesOf = people => people.map(({ name }) => name).join(', ');

/** A write is named by the last word of its route, as `void` in `POST /sales/:id/void`. */
const useWorkName = () => {
  const { t } = useTranslation('restore');
  return route => t([`work.${route.replace('/:id', '').split('/').at(-1)}`, 'work.other']);
};

const Hint = ({ children }) => (
  <AppText size="small" tone="secondary">
    {children}
  </AppText>
);

const Phone = ({ name, latestAt, writes }) => {
  const { t } = useTranslation('restore');
  const format = useFormat();
  const workName = useWorkName();
  const counts = new Map();
  for (const { route, count } of writes) {
    counts.set(workName(route), (counts.get(workName(route)) ?? 0) + count);
  }

  return (
    <DetailSection title={t('phoneOf', { name })}>
      {[...counts].map(([label, count]) => (
        <DetailLine key={label} label={label} value={String(count)} />
      ))}
      <Hint>{t('upTo', { time: format.dateTime(latestAt) })}</Hint>
    </DetailSection>
  );
};

const Unposted = ({ title, hint, count, items }) => {
  const { t } = useTranslation('restore');
  const format = useFormat();
  const errorText = useErrorText();
  const workName = useWorkName();
  if (count === 0) return null;
  const why = problem => (problem.code === 'not_found' ? t('lacks') : errorText(problem));

  return (
    <DetailSection title={`${title}: ${count}`}>
      <Hint>{hint}</Hint>
      {items.map(({ clientId, route, at, byName, problem }) => (
        <DetailLine
          key={clientId}
          label={workName(route)}
          value={format.dateTime(at)}
          note={[byName, problem && why(problem)].filter(Boolean).join(' · ')}
        />
      ))}
    </DetailSection>
  );
};

/** What needs the owner after a restore, and then what each phone has sent again. */
export const RestoreReport = ({ phones, nothingFrom, needPasswords, waiting, failed }) => {
  const { t } = useTranslation('restore');
  const { openScreen } = useScreens();

  return (
    <>
      <AppText>{t('intro')}</AppText>
      {needPasswords.length > 0 && (
        <DetailSection title={t('passwords.title')}>
          <AppText tone="heading">{namesOf(needPasswords)}</AppText>
          <Hint>{t('passwords.hint')}</Hint>
          <ActionButton
            variant="outlined"
            label={t('passwords.open')}
            onPress={() => openScreen('Setup')}
          />
        </DetailSection>
      )}
      {nothingFrom.length > 0 && (
        <DetailSection title={t('nothingFrom.title')}>
          <AppText tone="heading">{namesOf(nothingFrom)}</AppText>
          <Hint>{t('nothingFrom.hint')}</Hint>
        </DetailSection>
      )}
      {phones.map(phone => (
        <Phone key={phone.employeeId} {...phone} />
      ))}
      <Unposted title={t('failed.title')} hint={t('failed.hint')} {...failed} />
      <Unposted title={t('waiting.title')} hint={t('waiting.hint')} {...waiting} />
      <Hint>{t('voidHint')}</Hint>
    </>
  );
};
