// The layout of the sign-in screens: logo, title and form.

import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { GoBackButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBottomInset, useIsShortScreen } from '../../hooks/useLayout';
import { space, themes } from '../../theme/theme';
import { LanguagePicker } from '../account/LanguagePicker';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  back?: boolean;
}

export function AuthLayout({ title, message, back, children }: Props) {
  const paddingBottom = useBottomInset() + space.xl;
  const isShort = useIsShortScreen();
  const gap = isShort ? space.md : space.xl;
  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      >
        {back ? (
          <GoBackButton />
        ) : (
          <View style={styles.above}>
            <Logo size={isShort ? 44 : 68} />
            <View style={styles.language}>
              <LanguagePicker look="button" />
            </View>
          </View>
        )}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text colour="muted">{message}</Text>
        </View>
        <View style={styles.form}>{children}</View>
      </ScrollView>
    </Page>
  );
}

const { accentFill, onFill } = themes.light.colours;

function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={accentFill} />
        <Path
          d="M44 18H28a7 7 0 0 0 0 14h8a7 7 0 0 1 0 14H20"
          fill="none"
          stroke={onFill}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={45} cy={18} r={5.5} fill={onFill} />
        <Circle
          cx={19}
          cy={46}
          r={4.5}
          fill={accentFill}
          stroke={onFill}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
  },
  above: { flexGrow: 1, justifyContent: 'flex-end' },
  language: { position: 'absolute', top: 0, right: 0 },
  heading: { gap: space.xs },
  form: { flexGrow: 2, gap: 14 },
});
