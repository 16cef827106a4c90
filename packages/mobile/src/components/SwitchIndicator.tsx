// Looks like a switch but takes no taps: the row around it is the control.

import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

export function SwitchIndicator({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createStyles(colours => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: 15,
    backgroundColor: colours.faint,
  },
  on: { alignItems: 'flex-end', backgroundColor: colours.accentFill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colours.onFill,
  },
}));
