// A thin bar, filled to a share between 0 and 1.

import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface Props {
  share: number;
  /** For a screen reader. */
  label: string;
}

export function ProgressBar({ share, label }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(colours => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: 3,
    backgroundColor: colours.inset,
  },
  fill: { height: 6, borderRadius: 3, backgroundColor: colours.accentFill },
}));
