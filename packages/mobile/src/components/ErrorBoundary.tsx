// Catches a render error, and shows "Try again" instead of the screen.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { space } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface Props extends PropsWithChildren {
  /** Clears any state that may have caused the error. */
  onRetry: () => void;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <View style={styles.centre}>
          <EmptyState
            icon={CircleAlert}
            tone="bad"
            title={i18n.t('common.loadFailed')}
            message={i18n.t('common.unexpected')}
            action={{ label: i18n.t('common.retry'), onPress: this.retry }}
          />
        </View>
      </Page>
    );
  }
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', padding: space.lg },
});
