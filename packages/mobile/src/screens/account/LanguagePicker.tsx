// The choice of language: a button on Sign in, and a row in Profile.

import {
  isLanguage,
  LANGUAGE_CODES,
  LANGUAGES,
} from '@shiftline/shared/words/languages';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';

/** Each by its own name, for someone who can't read the one on screen. */
const OPTIONS = LANGUAGE_CODES.map(value => ({
  value,
  label: LANGUAGES[value].ownName,
}));

export function LanguagePicker({ look }: { look: 'button' | 'row' }) {
  const { t, i18n } = useTranslation();
  const { chooseLanguage } = useSession();
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  const language = isLanguage(i18n.language) ? i18n.language : 'en';
  const { ownName } = LANGUAGES[language];
  const title = t('profile.language.title');

  return (
    <>
      {look === 'button' ? (
        <Button
          label={ownName}
          spokenLabel={`${title}, ${ownName}`}
          icon={Globe}
          variant="card"
          size="compact"
          onPress={open}
        />
      ) : (
        <ListRow
          plain
          chevron
          icon={Globe}
          title={title}
          trailing={<Text variant="secondary">{ownName}</Text>}
          onPress={open}
        />
      )}
      <ChoiceSheet
        visible={isOpen}
        title={title}
        message={t('profile.language.message')}
        options={OPTIONS}
        value={language}
        onChoose={chooseLanguage}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
