// Mobile numbers. They are stored in E.164 form, such as +491712345678.

import {
  parsePhoneNumberFromString as parseNumber,
  type CountryCode,
} from 'libphonenumber-js/mobile';

/** Undefined unless the text is one mobile number. `country` is such as DE. */
export function parseMobile(text: string, country?: string) {
  const options = { defaultCountry: country as CountryCode, extract: false };
  // Excel takes +49171… for a number, and drops its plus.
  const readings = /^\d{11,}$/.test(text) ? [text, `+${text}`] : [text];
  return readings
    .map(reading => parseNumber(reading, options))
    .find(number => number?.isValid() && !number.ext)?.number as
    string | undefined;
}

export const formatMobile = (mobile: string): string =>
  parseNumber(mobile)?.formatInternational() ?? mobile;
