import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { retryCommand, sendForMaker } from '../../actions/commands.js';
import { syncNow } from '../../actions/sync.js';
import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useCommandWords } from '../../parts/wording/useCommandWords.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { PageFrame } from '../../widgets/PageFrame.js';

const STATE_TAGS = {
  waiting: { tone: 'accent', icon: 'clock-outline' },
  setAside: { tone: 'bad', icon: 'alert-circle-outline' },
  blocked: { tone: 'plain', icon: 'link-variant' },
  otherEmployee: { tone: 'plain', icon: 'account-clock-outline' },
};

const clientIdOf = command => command.clientId;

const useColumns = isOwner => {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const errorText = useErrorText();
  const commandWords = useCommandWords();

  return useMemo(() => {
    const wordsOf = command =>
      command.state === 'otherEmployee' && !isOwner
        ? { title: t('othersWork') }
        : commandWords(command);
    return [
      {
        key: 'what',
        text: command => wordsOf(command).title,
        subtext: command =>
          [
            wordsOf(command).party,
            `${format.dateTime(command.at)} · ${command.makerName}`,
            command.problem && errorText(command.problem),
          ]
            .filter(Boolean)
            .join('\n'),
        tag: ({ state }) => ({ label: t(`commandState.${state}`), ...STATE_TAGS[state] }),
      },
      { key: 'amount', align: 'right', text: command => wordsOf(command).amount },
    ];
  }, [t, format, errorText, commandWords, isOwner]);
};

/** What this phone has done that the server has not yet taken. Nothing here can be dropped. */
export const PendingPage = () => {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const commands = usePendingCommands();
  const isOwner = useSelector(selectIsOwner);
  const columns = useColumns(isOwner);
  const sync = () => dispatch(syncNow());

  const sendAsOwner = async ({ clientId, makerName: name }) => {
    const question = { title: t('sendFor', { name }), text: t('sendForText') };
    if (await confirm({ ...question, confirmLabel: t('send') })) {
      await attempt(sendForMaker(clientId));
    }
  };

  const renderAction = command => {
    if (command.state === 'setAside') {
      const retry = () => attempt(retryCommand(command.clientId));
      return <GlyphButton icon="refresh" label={t('common:retry')} onPress={retry} />;
    }
    return (
      isOwner &&
      command.state === 'otherEmployee' && (
        <GlyphButton icon="send-outline" label={t('send')} onPress={() => sendAsOwner(command)} />
      )
    );
  };

  return (
    <PageFrame
      footer={
        commands.length > 0 && <ActionButton icon="sync" label={t('syncNow')} onPress={sync} />
      }
    >
      <RecordList
        items={commands}
        columns={columns}
        keyOf={clientIdOf}
        renderAction={renderAction}
        onRefresh={sync}
        empty={{ icon: 'cloud-check-outline', text: t('nothingPending'), hint: t('advice.synced') }}
      />
    </PageFrame>
  );
};
