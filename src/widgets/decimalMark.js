/** A formatted number with the decimal mark of the app's language. Fields read either mark. */
export const withDecimalMark = (text, t) => text.replace('.', () => t('common:decimalMark'));
