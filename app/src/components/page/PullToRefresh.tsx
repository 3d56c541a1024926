import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useRefresh } from '../../hooks/useRefresh';

/** A scroll view's `refreshControl`. On Android and the web, it is given that view as its child. */
export function PullToRefresh(given: ViewProps): ReactElement {
  const { primary, surface } = usePalette();
  return (
    <RefreshControl
      {...given}
      {...useRefresh()}
      colors={[primary]}
      tintColor={primary}
      progressBackgroundColor={surface}
    />
  );
}
