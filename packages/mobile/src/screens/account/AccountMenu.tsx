// What every role can do on Profile: appearance, password and sign out.

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAccount, useSession } from '../../context/SessionContext';
import { APPEARANCES, useAppearance } from '../../context/ThemeContext';

const currentValue = (text: string) => (
  <Text variant="secondary" colour="muted">
    {text}
  </Text>
);

export function AccountMenu({ signOutWarning }: { signOutWarning?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useAccount();
  const { signOut } = useSession();
  const { appearance, chooseAppearance } = useAppearance();
  const [sheet, setSheet] = useState<'appearance' | 'signOut'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <ListCard>
        <ListRow
          plain
          chevron
          icon={SunMoon}
          title={t('profile.appearance.title')}
          trailing={currentValue(t(`profile.appearance.${appearance}`))}
          onPress={() => setSheet('appearance')}
        />
        <ListRow
          plain
          chevron
          icon={KeyRound}
          title={t('profile.password')}
          trailing={!hasPassword && currentValue(t('profile.passwordUnset'))}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          plain
          icon={LogOut}
          colour="bad"
          title={t('auth.signOut')}
          onPress={() => setSheet('signOut')}
        />
      </ListCard>
      <ChoiceSheet
        visible={sheet === 'appearance'}
        title={t('profile.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`profile.appearance.${value}`),
        }))}
        value={appearance}
        onChoose={chooseAppearance}
        onClose={close}
      />
      <ConfirmSheet
        visible={sheet === 'signOut'}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        dismissLabel={t('profile.signOut.stay')}
        destructive
        onConfirm={signOut}
        onClose={close}
      >
        {signOutWarning && <Notice tone="warning" message={signOutWarning} />}
      </ConfirmSheet>
    </>
  );
}
