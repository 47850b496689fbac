import { type RefAttributes, useImperativeHandle, useRef } from 'react';
import {
  type FocusEvent,
  type HostInstance,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Keyboard } from '../types/device';

/** Kept clear beneath the focused field, for its message. */
const ROOM_BELOW = 48;

const AvoidingView: Keyboard['AvoidingView'] = props => {
  // The content already pads itself clear of the home bar, which the keyboard covers.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
};

/**
 * The library's KeyboardAwareScrollView would make room for the keyboard a second time, and would
 * leave a field behind a pinned footer. This one goes by its own frame, which has already shrunk.
 */
function FieldScrollView({ ref, ...props }: ScrollViewProps & RefAttributes<ScrollView>) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);
  const field = useRef<HostInstance>(null);

  function revealField() {
    const frame = scroller.current?.getNativeScrollRef();
    if (!frame || !field.current || field.current !== TextInput.State.currentlyFocusedInput())
      return;
    const hidden =
      field.current.getBoundingClientRect().bottom +
      ROOM_BELOW -
      frame.getBoundingClientRect().bottom;
    if (hidden > 0) scroller.current?.scrollTo({ y: frame.scrollTop + hidden, animated: false });
  }

  function followFocus(event: FocusEvent) {
    // A field in a sheet must not also scroll the screen behind it.
    event.stopPropagation();
    field.current = TextInput.State.currentlyFocusedInput();
    revealField();
  }

  return <ScrollView {...props} ref={scroller} onLayout={revealField} onFocus={followFocus} />;
}

export const keyboard: Keyboard = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  AvoidingView,
  ScrollView: FieldScrollView,
};
