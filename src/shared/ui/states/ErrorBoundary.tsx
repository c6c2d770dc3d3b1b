import { Component, type PropsWithChildren } from 'react';

import { EmptyState } from './EmptyState';
import { reportError } from '../../errors';
import { i18n } from '../../i18n';
import { Screen } from '../layout/Screen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    reportError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          title={i18n.t('common.crash.title')}
          description={i18n.t('common.crash.description')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
