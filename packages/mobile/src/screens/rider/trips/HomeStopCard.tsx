// Suggests setting a home stop, above the week's trips.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useIsShortScreen } from '../../../hooks/useLayout';
import { createStyles } from '../../../theme/createStyles';

export function HomeStopCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        chevron
        leading={<Icon icon={MapPin} colour="accent" />}
        title={t('booking.homeStop.title')}
        subtitle={!useIsShortScreen() && t('booking.homeStop.message')}
        onPress={() => navigation.navigate('SetHome')}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { backgroundColor: colours.accentTint },
}));
