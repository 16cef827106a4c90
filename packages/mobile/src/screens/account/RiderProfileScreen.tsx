// A rider's or manager's Profile, with their route and home pickup.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount } from '../../context/SessionContext';
import { useMyRoutes } from '../../hooks/queries/routes';
import { NoRouteState } from '../rider/NoRouteState';
import { AccountMenu } from './AccountMenu';
import { HomePickupCard, RemoveHomeRow } from './HomePickupCard';
import { IdentityCard } from './IdentityCard';

export function RiderProfileScreen() {
  const { t } = useTranslation();
  const hasHomePoint = useAccount().homeLat !== null;
  const routes = useMyRoutes();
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
      <AccountMenu />
    </Screen>
  );
}
