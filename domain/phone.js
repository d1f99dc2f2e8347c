import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const HOME_COUNTRY = 'UZ';

const parsePhone = text => parsePhoneNumberFromString(text.trim(), HOME_COUNTRY);

/**
 * A typed phone number as E.164, or null. Only its length is judged: operators open new prefixes
 * sooner than the library learns of them.
 */
export const toE164 = text => {
  const phone = parsePhone(text);
  return phone?.isPossible() ? phone.number : null;
};

/** A stored phone number, spaced for reading. */
export const formatPhone = e164 => parsePhone(e164)?.formatInternational() ?? e164;
