// A rounded surface on the page.

import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, space } from '../theme/theme';

interface Props extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, padded && styles.padded, style]} />
  );
}

const useStyles = createStyles(colours => ({
  card: {
    borderRadius: radius.lg,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
}));
