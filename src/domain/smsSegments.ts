// The GSM-7 alphabet of 3GPP TS 23.038. Any other character switches the whole message to UCS-2.
const GSM_BASIC_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
/** Each of these takes two septets. */
const GSM_EXTENSION_CHARACTERS = '\f^{}\\[~]|€';
const GSM_CHARACTERS = new Set(GSM_BASIC_CHARACTERS + GSM_EXTENSION_CHARACTERS);

const GSM_CAPACITY = { single: 160, concatenated: 153 };
const UCS2_CAPACITY = { single: 70, concatenated: 67 };

/** Returns the number of SMS that a carrier needs for `message`. */
export function countSmsSegments(message: string): number {
  const characters = [...message];
  const isGsm = characters.every((character) => GSM_CHARACTERS.has(character));
  const escapeCount = characters.filter((character) =>
    GSM_EXTENSION_CHARACTERS.includes(character),
  ).length;
  const length = isGsm ? message.length + escapeCount : message.length;
  const capacity = isGsm ? GSM_CAPACITY : UCS2_CAPACITY;
  return length <= capacity.single ? 1 : Math.ceil(length / capacity.concatenated);
}
