/*
 * react-native-web readies every view and text for gestures, measuring and refs, which is a third of
 * the time that a screen takes to open. Most need none of that, and here become one bare element.
 */
import type { CSSProperties, MouseEvent, ReactElement } from 'react';
import {
  Text as FullText,
  View as FullView,
  StyleSheet,
  type GestureResponderEvent,
  type TextProps,
  type ViewProps,
} from 'react-native';
import type { PressProps } from '../../types/press';

const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

const PHONES_ONLY = new Set(['accessible', 'allowFontScaling', 'maxFontSizeMultiplier']);

/** An element's attributes, or nothing where a prop needs the library. */
function attributesOf(props: Pick<TextProps, 'style'>, base: unknown): object | undefined {
  const attributes: Record<string, unknown> = {};
  for (const name in props) {
    if (name === 'children' || name === 'role' || name.startsWith('aria-'))
      attributes[name] = props[name as keyof typeof props];
    else if (name !== 'style' && !PHONES_ONLY.has(name)) return undefined;
  }
  [attributes.className, attributes.style] = toCss([base, props.style]);
  return attributes;
}

export function View(props: ViewProps): ReactElement {
  const attributes = attributesOf(props, bases.view$raw);
  return attributes ? <div {...attributes} /> : <FullView {...props} />;
}

export function Text(props: TextProps): ReactElement {
  const attributes = attributesOf(props, bases.text$raw);
  return attributes ? <div dir="auto" {...attributes} /> : <FullText {...props} />;
}

/** A button whatever its role, so that it answers Enter and the space bar. The page's CSS shows the press. */
export function Press({ disabled, onPress, ...rest }: PressProps): ReactElement {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress(event as unknown as GestureResponderEvent);
  }
  return (
    <button
      {...attributesOf(rest, [bases.view$raw, !disabled && bases.press])}
      type="button"
      // Without it, Safari gives a button no focus.
      tabIndex={0}
      disabled={disabled}
      onClick={onClick}
    />
  );
}

const RESET = {
  position: 'relative',
  boxSizing: 'border-box',
  margin: 0,
  padding: 0,
  border: '0 solid black',
  backgroundColor: 'transparent',
};

// The library makes one class of a style named `$raw`, and lets every other style override it.
const bases = {
  view$raw: {
    ...RESET,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  text$raw: {
    ...RESET,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  press: { cursor: 'pointer', touchAction: 'manipulation' },
};
StyleSheet.create(bases as never);
