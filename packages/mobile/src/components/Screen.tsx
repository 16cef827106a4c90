// A signed-in screen: offline banner, header, scrolling content and footer.

import {
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { flexRow, space } from '../theme/theme';
import { FooterBar } from './FooterBar';
import { GoBackButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { Text, TextScaling } from './Text';
import { UnsavedSignInNotice } from './UnsavedSignInNotice';

/** Limited because the header is fixed, and a larger greeting would wrap. */
const MAX_TITLE_SCALE = 1.15;

interface Props extends ScreenHeaderProps, PropsWithChildren {
  /** Controls that stay under the header while the content scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** The spinner shows until a returned promise settles. */
  onRefresh?: () => unknown;
  /** The `dataUpdatedAt` of the screen's main query. */
  updatedAt?: number;
  scroll?: ScrollViewProps & { ref?: Ref<ScrollView> };
}

export function Screen({
  pinned,
  footer,
  onRefresh,
  updatedAt,
  scroll,
  children,
  ...header
}: Props) {
  const { colours } = useTheme();
  const styles = useStyles();
  const inset = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);
  const [scrolled, setScrolled] = useState(false);

  function refresh() {
    setRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setRefreshing(false));
  }

  return (
    <Page>
      <TextScaling value="limited">
        <OfflineBanner updatedAt={updatedAt} />
        <View style={[styles.top, scrolled && styles.divided]}>
          <ScreenHeader {...header} />
          {pinned}
        </View>
      </TextScaling>
      <ScrollView
        tabIndex={0}
        // Above 16, Android may drop the last scroll event.
        scrollEventThrottle={16}
        {...scroll}
        onScroll={event => {
          setScrolled(event.nativeEvent.contentOffset.y > 0);
          scroll?.onScroll?.(event);
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: space.xl + (footer ? 0 : inset) },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colours.muted}
              colors={[colours.accent]}
              progressBackgroundColor={colours.card}
            />
          )
        }
      >
        <UnsavedSignInNotice />
        {children}
      </ScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </Page>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Small text above the title. */
  eyebrow?: string;
  back?: boolean;
  action?: ReactNode;
}

function ScreenHeader({ title, eyebrow, back, action }: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {back && <GoBackButton />}
      <View style={[styles.titles, !back && styles.large]}>
        {eyebrow ? (
          <Text variant="secondary" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={back ? 'heading' : 'title'}
          {...(!back && { maxFontSizeMultiplier: MAX_TITLE_SCALE })}
        >
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  top: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md - 1,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  divided: { borderBottomColor: colours.line },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  header: { ...flexRow, gap: space.md },
  titles: { flex: 1 },
  // Titles stay level from tab to tab, with or without an eyebrow.
  large: { minHeight: 54, justifyContent: 'flex-end' },
}));
