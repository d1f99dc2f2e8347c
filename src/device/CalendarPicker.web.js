import { useState } from 'react';

import { TOUCH_SIZE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { INPUT_TEXT } from '../globalStyles/typography.js';
import { DateDialog } from './DateDialog.js';

// A year that is half typed reads as 0002 or 0020, which these bounds keep from being confirmed.
const EARLIEST = '2000-01-01';
const LATEST = '2099-12-31';

/** The browser's date field, open while mounted. Ends in `onChange('YYYY-MM-DD')` or `onDismiss()`. */
export const CalendarPicker = ({ value, label, onChange, onDismiss }) => {
  const [draft, setDraft] = useState(value);
  return (
    <DateDialog
      label={label}
      canConfirm={draft >= EARLIEST && draft <= LATEST}
      onConfirm={() => onChange(draft)}
      onDismiss={onDismiss}
    >
      <input
        type="date"
        aria-label={label}
        min={EARLIEST}
        max={LATEST}
        defaultValue={value}
        onChange={event => setDraft(event.target.value)}
        style={FIELD_STYLE}
      />
    </DateDialog>
  );
};

const FIELD_STYLE = {
  height: TOUCH_SIZE,
  border: 'none',
  borderBottom: `1px solid ${PALETTE.accent}`,
  outline: 'none',
  color: INPUT_TEXT.color,
  fontFamily: INPUT_TEXT.fontFamily,
  fontSize: INPUT_TEXT.fontSize,
};
