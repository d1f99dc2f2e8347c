import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { differs } from './checkForm.js';
import { typeOfField } from './fieldTypes.js';

const describe = (field, value, t) => {
  const text = value ? typeOfField(field).show?.(value, field, t) : null;
  return text ? `${field.label}: ${text}` : field.label;
};

/**
 * What a form does with a `stored` record, which others may change while it is open. With none, the
 * whole body is sent and nothing is said. `read(values)` gives their `{ fields, cleaned }`.
 */
export const useEdit = ({ stored, read, toBody, completeChanges = changes => changes }) => {
  const { t } = useTranslation('forms');
  const [opened] = useState(stored);
  // A save with no answer may have arrived. It is nobody else's change, and a field that is then put
  // back must be sent too.
  const [sent, setSent] = useState({});

  const changesIn = cleaned => {
    const [body, before] = [toBody(cleaned), toBody(read(opened).cleaned)];
    const changed = Object.entries(body).filter(
      ([name, value]) => differs(value, before[name]) || name in sent
    );
    return completeChanges(Object.fromEntries(changed), body);
  };

  const changedElsewhere = (cleaned, isWanted = () => true) => {
    const { fields, cleaned: now } = read(stored);
    const before = read(opened).cleaned;
    return fields
      .filter(({ name }) => [before, cleaned].every(values => differs(now[name], values[name])))
      .filter(({ name }) => !(name in sent) || differs(now[name], sent[name]))
      .filter(isWanted)
      .map(field => describe(field, now[field.name], t))
      .filter(Boolean)
      .join('; ');
  };

  if (!stored) return { bodyFor: toBody };
  return {
    bodyFor: changesIn,
    noteUnanswered: setSent,
    noticeFor: cleaned => {
      const changes = changedElsewhere(cleaned);
      return changes && t('edit.changedElsewhere', { changes });
    },
    questionFor: cleaned => {
      const own = changesIn(cleaned);
      const changes = changedElsewhere(cleaned, ({ name }) => name in own);
      return (
        changes && {
          title: t('edit.replaceQuestion'),
          text: t('edit.changedElsewhere', { changes }),
          confirmLabel: t('edit.replace'),
        }
      );
    },
  };
};
