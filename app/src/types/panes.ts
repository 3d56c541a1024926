import type { ReactNode } from 'react';
import type { NativeScrollEvent, ViewProps } from 'react-native';

export interface PanesProps extends ViewProps {
  heading: ReactNode;
  /** The least width of the content. */
  width: number;
  onDown(scroll: NativeScrollEvent): void;
  onAcross(scroll: NativeScrollEvent): void;
}
