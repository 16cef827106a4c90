// What a driver did that hasn't counted: not sent yet, or refused.

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDriverRun } from '../../context/DriverRunContext';
import { dotJoin } from '../../helpers/text';
import { useDelayedActions } from '../../hooks/queries/driverTrip';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import type { DriverAction } from '../../services/driverOutbox';
import { createStyles } from '../../theme/createStyles';
import { space } from '../../theme/theme';

export function UnsentNotice() {
  const { t } = useTranslation();
  const count = useDelayedActions().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="accent"
      icon={CloudUpload}
      message={t('driver.unsent', { count })}
    />
  );
}

/** Stays until the driver clears it, across restarts. */
export function RefusedActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { outbox } = useDriverRun();
  const refused = useStore(outbox.refused);
  if (!refused?.length) return null;

  const titleOf = (action: DriverAction) =>
    action.kind === 'tick'
      ? t(`driver.refused.${action.onBoard ? 'tick' : 'untick'}`, {
          name: action.fullName,
        })
      : t(`driver.refused.${action.kind}`);

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          {t('driver.refused.title', { count: refused.length })}
        </Text>
        <Text>{t('driver.refused.advice')}</Text>
      </View>
      {refused.map(({ action, reason }, index) => (
        <View key={index} accessible>
          <Text variant="strong">{titleOf(action)}</Text>
          <Text variant="secondary">
            {dotJoin(format.dayOf(action.at), format.time(action.at), reason)}
          </Text>
        </View>
      ))}
      <CallButton variant="card" />
      <Button
        label={t('driver.refused.clear')}
        variant="card"
        onPress={outbox.clearRefused}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { gap: space.md, backgroundColor: colours.warningTint },
}));
