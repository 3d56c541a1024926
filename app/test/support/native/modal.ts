// React Native's own Modal over a stand-in for its view, after RCTModalHostViewComponentView.mm and
// ReactModalHostView.kt.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const mockModals = {
  /** A ref to the props of each that is on screen. */
  shown: [],
  leaving: 0,
  /** What iOS would have dropped. */
  faults: [],
};
export const modals = mockModals;

afterEach(() => expect(modals.faults.splice(0)).toEqual([]));

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('react-native/Libraries/Modal/Modal'),
);
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => {
  const { useEffect, useRef } = require('react');
  const { Platform } = require('react-native');

  function ModalView(props) {
    const { visible, children } = props;
    const latest = useRef(props);
    latest.current = props;
    useEffect(() => {
      if (!visible) return;
      const { shown, leaving, faults } = mockModals;
      if (Platform.OS === 'ios' && shown.length + leaving > 0)
        faults.push(`A modal was presented while another was ${leaving ? 'leaving' : 'shown'}`);
      shown.push(latest);
      latest.current.onShow?.();
      return () => {
        shown.splice(shown.indexOf(latest), 1);
        mockModals.leaving++;
        const gone = () => {
          mockModals.leaving--;
          latest.current.onDismiss();
        };
        setTimeout(gone, latest.current.animationType === 'none' ? 0 : 300);
      };
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: ModalView };
});

/** Android's Back goes to the modal on top and, where there is none, to the app. */
export function pressBack() {
  const top = modals.shown.at(-1);
  act(() => (top ? top.current.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}
