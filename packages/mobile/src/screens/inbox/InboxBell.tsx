// The button that opens the inbox, with the unread count.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from '../../hooks/queries/notifications';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';

export function InboxBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const askForNotifications = useNotificationPrompt();

  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('inbox.bellWithUnread', { count }) : t('inbox.bell')}
      badge={count}
      onPress={() => {
        navigation.navigate('Inbox');
        // Also asked here, since a rider with only imported seats never books.
        askForNotifications();
      }}
    />
  );
}
