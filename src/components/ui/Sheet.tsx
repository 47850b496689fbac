import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useDevice } from '../../hooks/useRuntime';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useTheme } from '../../theme';
import { IdleWarning } from '../signIn/IdleWarning';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  /**
   * One of the phone's pickers is open over it. iOS would take a request to dismiss the sheet as one
   * to dismiss the picker, and leave the sheet stuck, so locking the app then only empties it.
   */
  isUnderPicker?: boolean;
  onClose(): void;
}

/** A side task that rises from the foot of the screen. It is open for as long as it is rendered. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, footer, isUnderPicker, onClose, children } = props;
  const { tw, reduceMotion, isLargeText } = useTheme();
  const { keyboard } = useDevice();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  // The second half of a double tap on whatever opened it would land on the backdrop.
  const backdrop = useSingleTap(onClose);
  if (isCovered && !isUnderPicker) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {!isCovered && (
        <keyboard.AvoidingView style={[tw`flex-1 bg-scrim`, { paddingTop: insets.top }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={tw`grow min-h-6`}
            onPress={backdrop.onPress}
          />
          <View style={[tw`shrink bg-card rounded-t-sheet`, { paddingBottom: insets.bottom }]}>
            <View style={tw`self-center w-10 h-1 mt-2 rounded-full bg-line`} />
            <SheetTitle title={title} onClose={onClose} />
            <keyboard.ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={tw`gap-4 px-4 pt-2 pb-4`}
            >
              {children}
              {isLargeText && footer}
            </keyboard.ScrollView>
            {footer && !isLargeText && (
              <View style={tw`gap-2 px-4 py-3 border-t border-line`}>{footer}</View>
            )}
          </View>
        </keyboard.AvoidingView>
      )}
      <IdleWarning />
    </Modal>
  );
}

export function SheetTitle({ title, onClose }: { title: string; onClose(): void }) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`flex-row items-center pl-4 pr-1`}>
      <Text
        role="heading"
        variant={isLargeText ? 'smallStrong' : 'heading'}
        color="title"
        style={tw`flex-1`}
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
    </View>
  );
}
