import { Component, type PropsWithChildren } from 'react';

import { commonText } from '../../i18n/common';
import { reportUnexpectedError } from '../../services/crashReports';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FullScreenMessage } from './FullScreenMessage';

export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    reportUnexpectedError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;

    const { title, message } = commonText.crash;
    return (
      <FullScreenMessage>
        <EmptyState tone="warning" icon="bandage" title={title} text={message}>
          <Button label={commonText.retry} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </FullScreenMessage>
    );
  }
}
