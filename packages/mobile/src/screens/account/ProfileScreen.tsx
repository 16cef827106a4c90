// Profile, for riders and managers and for drivers.

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallRow } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { ListCard, ListSection, SectionTitle } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Person } from '../../components/Person';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDriverRun } from '../../context/DriverRunContext';
import { useAccount, useSession } from '../../context/SessionContext';
import { APPEARANCES, useAppearance } from '../../context/ThemeContext';
import { dotJoin } from '../../helpers/text';
import { useMyRoster } from '../../hooks/queries/roster';
import { useMyRoutes } from '../../hooks/queries/routes';
import { NoRouteState } from '../rider/NoRouteState';
import { AwayRow } from './AwayScreen';
import { HomePickupCard, RemoveHomeRow } from './HomePickupCard';
import { LanguagePicker } from './LanguagePicker';
import { ReminderSetting } from './ReminderSetting';
import { RosterSwitch } from './RosterSwitch';

export function RiderProfileScreen() {
  const { t } = useTranslation();
  const hasHomePoint = useAccount().homeLat !== null;
  const routes = useMyRoutes();
  const { data: roster } = useMyRoster();
  return (
    <Screen title={t('common.tabs.Profile')} onRefresh={routes.refetch}>
      <IdentityCard
        detail={routes.data && (routes.data[0]?.name ?? t('profile.noRoute'))}
      />
      <SectionTitle>{t('profile.home.title')}</SectionTitle>
      <QueryView query={routes}>
        {mine =>
          mine.length === 0 ? (
            <>
              <NoRouteState />
              {hasHomePoint && (
                <ListCard>
                  <RemoveHomeRow />
                </ListCard>
              )}
            </>
          ) : (
            <>
              <HomePickupCard routes={mine} />
              <Footnote icon={ShieldCheck} text={t('profile.home.privacy')} />
            </>
          )
        }
      </QueryView>
      <ListCard>
        <ReminderSetting />
        {roster && (roster.days.length > 0 || !roster.booksRosteredShifts) && (
          <RosterSwitch isOn={roster.booksRosteredShifts} />
        )}
        <AwayRow />
      </ListCard>
      <AccountMenu />
    </Screen>
  );
}

export function DriverProfileScreen() {
  const { t } = useTranslation();
  const count = useDriverRun().unsent.length;
  return (
    <Screen title={t('common.tabs.Profile')}>
      <IdentityCard detail={t('profile.driver')} />
      <Footnote icon={ShieldCheck} text={t('profile.driverPrivacy')} />
      <AccountMenu
        signOutWarning={
          count > 0 ? t('profile.signOut.unsent', { count }) : undefined
        }
      />
    </Screen>
  );
}

/** `detail` is a rider's route, or a driver's role. */
function IdentityCard({ detail }: { detail: string | undefined }) {
  const { fullName, email, organisation } = useAccount();
  return (
    <Card>
      <Person
        size="large"
        name={fullName}
        lines={[dotJoin(organisation.name, detail), email]}
      />
    </Card>
  );
}

function HelpNumbers() {
  const { t } = useTranslation();
  const { deskPhone, emergencyPhone } = useAccount().organisation;
  return (
    <ListSection title={t('common.call.title')}>
      {Boolean(deskPhone) && <CallRow />}
      {Boolean(emergencyPhone) && <CallRow line="emergencyPhone" />}
    </ListSection>
  );
}

const currentValue = (text: string) => <Text variant="secondary">{text}</Text>;

function AccountMenu({ signOutWarning }: { signOutWarning?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useAccount();
  const { signOut } = useSession();
  const { appearance, chooseAppearance } = useAppearance();
  const [sheet, setSheet] = useState<'appearance' | 'signOut'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <HelpNumbers />
      <ListCard>
        <LanguagePicker look="row" />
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
