// A quicker way to book, offered above the week's trips.

import type { LucideIcon } from 'lucide-react-native';
import { Button, type Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { createStyles } from '../../../theme/createStyles';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

export function SuggestionCard({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Icon icon={icon} colour="accent" />}
        title={title}
        subtitle={message}
        control={<Button {...action} size="compact" />}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { backgroundColor: colours.accentTint },
}));
