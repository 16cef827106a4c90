// A bottom sheet with two heights. If the library leaves it off the screen, a
// plain panel takes its place, which a tap on the handle lowers and raises.

import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/theme';

export const HANDLE_HEIGHT = 24;
const OFF_SCREEN = -1;
/** Frames, not time, so that a busy phone gets as long as it needs. */
const OPENS_WITHIN_FRAMES = 40;

interface Props extends PropsWithChildren {
  low: number;
  open: number;
  collapsed: boolean;
  onCollapse: (collapsed: boolean) => void;
  /** False until its parent is measured, and while another screen covers it. */
  hasRoom: boolean;
}

/**
 * On Android a sheet that mounts while JavaScript is busy may never move:
 * https://github.com/gorhom/react-native-bottom-sheet/issues/2721
 */
function useOpeningCheck(hasRoom: boolean) {
  const index = useSharedValue(OFF_SCREEN);
  const [isStuck, setIsStuck] = useState(false);

  useEffect(() => {
    if (!hasRoom) return;
    let framesLeft = OPENS_WITHIN_FRAMES;
    let frame = requestAnimationFrame(function countFrame() {
      if (--framesLeft > 0) frame = requestAnimationFrame(countFrame);
      else if (index.get() <= OFF_SCREEN) setIsStuck(true);
    });
    return () => cancelAnimationFrame(frame);
  }, [hasRoom, index]);

  return { index, isStuck };
}

export function DraggableSheet({
  low,
  open,
  collapsed,
  onCollapse,
  hasRoom,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, isStuck } = useOpeningCheck(hasRoom);
  const snapPoints = useMemo(() => [low, open], [low, open]);

  if (isStuck)
    return (
      <View
        style={[
          styles.surface,
          styles.panel,
          { height: collapsed ? low : open },
        ]}
      >
        <Pressable
          role="button"
          aria-label={t('common.sheetDetails')}
          aria-expanded={!collapsed}
          hitSlop={{ bottom: HANDLE_HEIGHT }}
          style={styles.toggle}
          onPress={() => onCollapse(!collapsed)}
        >
          <Handle />
        </Pressable>
        <ScrollView tabIndex={0}>{children}</ScrollView>
      </View>
    );

  return (
    <BottomSheet
      index={collapsed ? 0 : 1}
      animatedIndex={index}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={SheetBackground}
      onChange={shown => onCollapse(shown === 0)}
    >
      <BottomSheetScrollView tabIndex={0}>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.surface, styles.untouchable]} />;
}

const useStyles = createStyles(colours => ({
  surface: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colours.card,
    boxShadow: `0 -2px 16px ${colours.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toggle: { zIndex: 1 },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: 2,
    backgroundColor: colours.faint,
    opacity: 0.6,
  },
}));
