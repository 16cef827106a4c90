// Keeps a bus's plate on one line, where it stands among other words.

/** Anything longer is a description of the bus, and may need to wrap. */
const LONGEST_PLATE = 12;

export const plateText = (plate: string): string =>
  plate.length <= LONGEST_PLATE ? plate.replaceAll(' ', '\u00A0') : plate;
