import {parsePhoneNumberFromString} from "libphonenumber-js/min";

/** The number with its country code and nothing but digits, or null when it cannot be complete. */
export function internationalDigits(phone, country) {
  // 00 is how Europeans write +, also when they live where the prefix is another.
  const number = parsePhoneNumberFromString(phone.replace(/^[\s(]*00/, "+"), country);
  return number?.isPossible() ? number.number.slice(1) : null;
}
