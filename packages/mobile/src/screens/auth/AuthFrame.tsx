// The frame of the screens before Home: the mark, a title, and a form.

import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GoBackButton } from '../../components/GoBackButton';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { space } from '../../theme/theme';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  back?: boolean;
}

export function AuthFrame({ title, message, back, children }: Props) {
  const paddingBottom = useBottomInset() + space.xl;
  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {back ? (
          <GoBackButton />
        ) : (
          <View style={styles.above}>
            <Logo />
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
  },
  above: { flexGrow: 1, justifyContent: 'flex-end' },
  heading: { gap: space.xs },
  form: { flexGrow: 2, gap: 14 },
});
