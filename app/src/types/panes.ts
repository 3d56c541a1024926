import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface PanesProps extends ViewProps, Pick<ScrollViewProps, 'onScroll'> {
  heading: ReactNode;
  /** The least width of the content. */
  width: number;
}
