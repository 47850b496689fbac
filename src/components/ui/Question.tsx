import { ScrollView, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface QuestionProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A question with two answers. It is open for as long as it is rendered. */
export function Question(props: QuestionProps) {
  const { title, text, confirmLabel, cancelLabel = 'Cancel', destructive, busy } = props;
  const { tw, reduceMotion } = useTheme();
  const { height } = useWindowDimensions();
  const isCovered = useIsCovered();
  // The second half of a double tap on the button that asked would land on the backdrop.
  const backdrop = useSingleTap(props.onCancel);
  const body = (
    <>
      <Text>{text}</Text>
      <Button
        label={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} kind="link" onPress={props.onCancel} />
    </>
  );

  // The library's zoom can't be turned off, so reduced motion gets a still sheet.
  if (reduceMotion || isCovered) {
    return (
      <Sheet title={title} onClose={props.onCancel}>
        {body}
      </Sheet>
    );
  }
  return (
    <Dialog.Container
      visible
      aria-label={title}
      onBackdropPress={backdrop.onPress}
      onRequestClose={props.onCancel}
      contentStyle={tw`w-75 m-0 p-0 bg-card rounded-sheet`}
      blurStyle={tw`bg-card`}
      headerStyle={tw`m-0`}
    >
      <ScrollView style={{ maxHeight: height * 0.8 }} contentContainerStyle={tw`gap-3 p-5`}>
        <Text role="heading" variant="heading" color="title">
          {title}
        </Text>
        {body}
      </ScrollView>
    </Dialog.Container>
  );
}
