// The browser handles every gesture itself.
export { View as GestureRoot } from 'react-native';
