import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlay/useConfirm.js';
import { useLeaveGuard } from '../overlay/useLeaveGuard.js';
import { useSingleFlight } from '../useSingleFlight.js';
import { cleanValues, differs, findFieldProblems, findSchemaProblems } from './checkForm.js';
import { useEdit } from './useEdit.js';

const isEmpty = problems => Object.keys(problems).length === 0;

/**
 * The state of a `DeclaredForm`, for a page that lays the fields and the button out itself.
 * - `isEdit`: `initialValues` are a stored record's, and only what was changed is submitted.
 *   `completeChanges(changes, body)` adds what must go with that.
 * - `isResumed`: `initialValues` were typed earlier and never saved. `onValues` hears of every change.
 * - A field's `question(value, values)` gives a question to confirm before saving, if it has one.
 */
export const useDeclaredForm = ({
  fields: declared,
  initialValues = {},
  isResumed,
  onValues,
  isEdit,
  completeChanges,
  derive,
  schema,
  toBody = values => values,
  onSubmit,
  describeError,
  errorFields = {},
  guardLeaving = true,
  leavingText,
}) => {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  const [entered, setEntered] = useState({ values: initialValues, refusals: {} });
  // A phone hands over a scanner's keys and its Enter with no render between them.
  const latest = useRef(entered);
  const [savedValues, setSavedValues] = useState(isResumed ? {} : initialValues);
  const [isChecked, setIsChecked] = useState(false);
  const [failure, setFailure] = useState(null);
  const inputs = useRef(new Map());

  const read = values => {
    const fields = (typeof declared === 'function' ? declared(values) : declared).filter(Boolean);
    return { fields, cleaned: cleanValues(fields, values) };
  };

  const { values } = entered;
  const shown = read(values);
  const edit = useEdit({ stored: isEdit && initialValues, read, toBody, completeChanges });
  const isChanged = Object.keys(values).some(name => differs(values[name], savedValues[name]));
  const whileSaving = useLeaveGuard(guardLeaving && isChanged, leavingText);
  const focus = name => inputs.current.get(name)?.focus();

  /** Sets a value. A function in its place is called at once with the latest one. */
  const change = (name, value, refusal) => {
    const { values: current, refusals } = latest.current;
    const next = { ...current, [name]: typeof value === 'function' ? value(current[name]) : value };
    if (next[name] === current[name] && typeof value === 'function') return;
    latest.current = {
      values: { ...next, ...derive?.(next, name, current) },
      refusals: { ...refusals, [name]: refusal },
    };
    setEntered(latest.current);
    setFailure(null);
    onValues?.(latest.current.values);
  };

  const findProblems = (entry, { fields, cleaned }) => {
    const own = findFieldProblems({ fields, ...entry, cleaned, t });
    if (!schema || !isEmpty(own)) return own;
    return findSchemaProblems({ fields, schema, body: toBody(cleaned), t });
  };

  const fieldOfError = error => {
    const name = errorFields[error.code] ?? error.details?.field;
    return shown.fields.find(field => field.name === name)?.name;
  };

  const [submit, isSaving] = useSingleFlight(async () => {
    const entry = latest.current;
    const { fields, cleaned } = read(entry.values);
    const problems = findProblems(entry, { fields, cleaned });
    setIsChecked(!isEmpty(problems));
    setFailure(null);
    if (!isEmpty(problems)) {
      focus(fields.find(field => problems[field.name]).name);
      return;
    }

    const questions = fields.map(field => field.question?.(cleaned[field.name], cleaned));
    for (const question of [...questions, edit.questionFor?.(cleaned)].filter(Boolean)) {
      if (!(await confirm(question))) return;
    }
    const body = edit.bodyFor(cleaned);
    try {
      const outcome = await whileSaving(() => onSubmit(body, cleaned));
      if (outcome !== false) setSavedValues(entry.values);
    } catch (error) {
      if (error.code === 'offline') edit.noteUnanswered?.(body);
      setFailure(error);
      focus(fieldOfError(error));
    }
  });

  const failedField = failure && fieldOfError(failure);
  return {
    fields: shown.fields,
    values,
    errors: {
      ...(isChecked && findProblems(entered, shown)),
      ...(failedField && { [failedField]: describeError(failure, values) }),
    },
    failureText: failure && !failedField ? describeError(failure, values) : null,
    staleText: isSaving ? null : edit.noticeFor?.(shown.cleaned),
    isSaving,
    change,
    submit,
    focus,
    register: (name, input) => void inputs.current.set(name, input),
  };
};
