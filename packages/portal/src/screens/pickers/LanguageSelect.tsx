// Picks one of the languages that the app and its mail come in.

import { Select, type SelectProps } from '@mantine/core';
import {
  LANGUAGE_CODES,
  nameLanguage,
} from '@shiftline/shared/words/languages';

const OPTIONS = LANGUAGE_CODES.map(value => ({
  value,
  label: nameLanguage(value),
}));

export const LanguageSelect = (props: SelectProps) => (
  <Select label="Language" data={OPTIONS} {...props} />
);
