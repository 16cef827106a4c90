// A tab's large title, or a smaller one beside the way back.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import { GoBackButton } from './GoBackButton';
import { Text } from './Text';

/** The header never scrolls away, and any larger a greeting would wrap. */
const TITLE_GROWTH = 1.15;

export interface ScreenHeaderProps {
  title: string;
  /** A quiet line above the title. */
  eyebrow?: string;
  back?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  back,
  action,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {back && <GoBackButton />}
      <View style={[styles.text, !back && styles.large]}>
        {eyebrow ? (
          <Text variant="secondary" colour="muted" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={back ? 'heading' : 'title'}
          {...(!back && { maxFontSizeMultiplier: TITLE_GROWTH })}
        >
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  // Titles stay level from tab to tab, with or without an eyebrow.
  large: { minHeight: 54, justifyContent: 'flex-end' },
});
