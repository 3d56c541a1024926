import { Component, type ReactNode } from 'react';
import { reportError } from '../../device/crashReports';
import { translate as t } from '../../i18n';
import { EmptyState, Stack } from '../UI';

interface Props {
  /** `recovered` is true after a crash, when the app should start from its first screen. */
  children(recovered: boolean): ReactNode;
}

/** Catches a crash while drawing, and offers a way back. It touches neither the queue nor the drafts. */
export class CrashGuard extends Component<Props, { crashed: boolean; recovered: boolean }> {
  override state = { crashed: false, recovered: false };

  static getDerivedStateFromError(): { crashed: true } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.recovered);
    return (
      <Stack grow style={{ justifyContent: 'center' }}>
        <EmptyState
          icon="bandage"
          mood="error"
          title={t('common.crashTitle')}
          text={t('common.crashText')}
          action={{
            label: t('common.backHome'),
            onPress: () => this.setState({ crashed: false, recovered: true }),
          }}
        />
      </Stack>
    );
  }
}
