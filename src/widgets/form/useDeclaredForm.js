import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../overlay/useLeaveGuard.js';
import { useSingleFlight } from '../useSingleFlight.js';
import { cleanValues, findFieldProblems, findSchemaProblems } from './checkForm.js';

const isEmpty = problems => Object.keys(problems).length === 0;
const differs = (one, other) => (one ?? '') !== (other ?? '');

/** The state of a `DeclaredForm`, for a page that lays the fields and the button out itself. */
export const useDeclaredForm = ({
  fields: declared,
  initialValues = {},
  derive,
  schema,
  toBody = values => values,
  onSubmit,
  describeError,
  errorFields = {},
  guardLeaving = true,
}) => {
  const { t } = useTranslation('common');
  const [values, setValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState(initialValues);
  const [refusals, setRefusals] = useState({});
  const [isChecked, setIsChecked] = useState(false);
  const [failure, setFailure] = useState(null);
  const inputs = useRef(new Map());

  const fields = (typeof declared === 'function' ? declared(values) : declared).filter(Boolean);
  const isChanged = Object.keys(values).some(name => differs(values[name], savedValues[name]));
  const whileSaving = useLeaveGuard(guardLeaving && isChanged);
  const focus = name => inputs.current.get(name)?.focus();

  const change = (name, value, refusal) => {
    setValues(current => {
      const next = { ...current, [name]: value };
      return { ...next, ...derive?.(next, name, current) };
    });
    setRefusals(current => ({ ...current, [name]: refusal }));
    setFailure(null);
  };

  const findProblems = () => {
    const standing = Object.entries(refusals).filter(([name]) => values[name] === null);
    const own = findFieldProblems({ fields, values, refusals: Object.fromEntries(standing), t });
    if (!schema || !isEmpty(own)) return own;
    return findSchemaProblems({ fields, schema, body: toBody(cleanValues(fields, values)), t });
  };

  const fieldOfError = error => {
    const name = errorFields[error.code] ?? error.details?.field;
    return fields.find(field => field.name === name)?.name;
  };

  const [submit, isSaving] = useSingleFlight(async () => {
    const problems = findProblems();
    setIsChecked(!isEmpty(problems));
    setFailure(null);
    if (!isEmpty(problems)) {
      focus(fields.find(field => problems[field.name]).name);
      return;
    }
    const cleaned = cleanValues(fields, values);
    try {
      const outcome = await whileSaving(() => onSubmit(toBody(cleaned), cleaned));
      if (outcome !== false) setSavedValues(values);
    } catch (error) {
      setFailure(error);
      focus(fieldOfError(error));
    }
  });

  const failedField = failure && fieldOfError(failure);
  const errors = {
    ...(isChecked && findProblems()),
    ...(failedField && { [failedField]: describeError(failure) }),
  };
  const failureText = failure && !failedField ? describeError(failure) : null;
  const register = (name, input) => void inputs.current.set(name, input);

  return { fields, values, errors, failureText, isSaving, change, submit, focus, register };
};
