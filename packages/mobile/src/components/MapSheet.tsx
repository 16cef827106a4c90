// A full map under a bottom sheet. The sheet fits its content and drags down
// to its header; the footer's buttons stay in view either way.

import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { heights, space } from '../theme/theme';
import { DraggableSheet, HANDLE_HEIGHT } from './DraggableSheet';
import { FooterBar } from './FooterBar';
import { GoBackButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { SceneMap, type Scene } from './SceneMap';

/** The map's minimum height, unless the sheet would get under SHEET_SHARE. */
const MAP_HEIGHT = 250;
const SHEET_SHARE = 0.58;

interface Props extends PropsWithChildren {
  scene: Omit<Scene, 'covered'>;
  header: ReactNode;
  footer?: ReactNode;
  /** A floating button at the top right. */
  mapAction?: ReactNode;
}

function useHeight() {
  const [height, setHeight] = useState<number>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setHeight(Math.ceil(layout.height));
  return [height, measure] as const;
}

export function MapSheet({
  scene,
  header,
  footer,
  mapAction,
  children,
}: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [mapAreaHeight, measureMapArea] = useHeight();
  const [headerHeight = 0, measureHeader] = useHeight();
  const [contentHeight, measureContent] = useHeight();
  const [collapsed, setCollapsed] = useState(false);

  const available = mapAreaHeight || window.height;
  const limit = Math.max(
    available - MAP_HEIGHT,
    Math.round(available * SHEET_SHARE)
  );
  const paddingBottom = space.md + (footer ? 0 : insets.bottom);
  const open = Math.min(HANDLE_HEIGHT + (contentHeight || limit), limit);
  const low = Math.min(HANDLE_HEIGHT + headerHeight + paddingBottom, open - 1);
  const covered = {
    top: insets.top + space.sm + heights.compact,
    bottom: collapsed ? low : open,
  };

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea} onLayout={measureMapArea}>
        <View style={StyleSheet.absoluteFill}>
          <SceneMap {...scene} covered={covered} />
        </View>
        <View style={[styles.overlay, { top: insets.top }]}>
          <GoBackButton floating />
          <View style={styles.banner}>
            <OfflineBanner floating />
          </View>
          <View style={styles.mapAction}>{mapAction}</View>
        </View>
        <DraggableSheet
          // Remounts, since at zero height (when covered) it loses its place.
          key={mapAreaHeight === 0 ? 'hidden' : 'shown'}
          hasRoom={Boolean(mapAreaHeight)}
          {...{ low, open, collapsed }}
          onCollapse={isLow => navigation.isFocused() && setCollapsed(isLow)}
        >
          <View
            style={[styles.content, { paddingBottom }]}
            onLayout={measureContent}
          >
            <View onLayout={measureHeader}>{header}</View>
            {children}
          </View>
        </DraggableSheet>
      </View>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.page },
  mapArea: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mapAction: { width: heights.compact, pointerEvents: 'box-none' },
  content: { gap: space.md, paddingHorizontal: space.lg },
}));
