import { createContext, useContext, useState, type ReactElement } from 'react';
import { Animated, ScrollView, View, type NativeScrollEvent, type ViewProps } from 'react-native';
import type { PanesProps } from '../../types/panes';

const Across = createContext<Animated.Value | number>(0);

/** Scrolls both ways under a heading that stays. Whatever is `Frozen` in it stays at the left. */
export function Panes({
  heading,
  width,
  onDown,
  onAcross,
  children,
  ...rest
}: PanesProps): ReactElement {
  const [x] = useState(() => new Animated.Value(0));
  const follow = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) => onAcross(nativeEvent),
  });
  return (
    <Across value={x}>
      <Animated.ScrollView
        {...rest}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={follow}
        contentContainerStyle={{ width, minWidth: '100%' }}
      >
        <ScrollView
          nestedScrollEnabled
          bounces={false}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
          onScroll={({ nativeEvent }) => onDown(nativeEvent)}
          scrollEventThrottle={16}
        >
          <View>{heading}</View>
          {children}
        </ScrollView>
      </Animated.ScrollView>
    </Across>
  );
}

export function Frozen({ style, ...rest }: ViewProps): ReactElement {
  const translateX = useContext(Across);
  return <Animated.View {...rest} style={[style, { zIndex: 1, transform: [{ translateX }] }]} />;
}
