import { Screen } from '../../components/common';
import { Choice, type Option, RadioCards } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store';
import { displayChanged, type TextSize } from '../../store/displaySlice';
import { usePhoneReducesMotion } from '../../theme';

const TEXT_SIZES: Option<TextSize>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'larger', label: 'Larger' },
  { value: 'largest', label: 'Largest' },
];

export function AccessibilityScreen() {
  const dispatch = useAppDispatch();
  const { textSize, reduceMotion } = useAppSelector(state => state.display);
  const phoneReducesMotion = usePhoneReducesMotion();
  return (
    <Screen title="Accessibility">
      <RadioCards
        label="Text size"
        hint="If your phone's own text size is bigger, Coppice uses that."
        options={TEXT_SIZES}
        value={textSize}
        onChange={size => dispatch(displayChanged({ textSize: size }))}
      />
      <Choice
        role="switch"
        label="Reduce motion"
        description={
          phoneReducesMotion
            ? "This is on in your phone's settings."
            : 'Stops every animation in Coppice.'
        }
        checked={reduceMotion || phoneReducesMotion}
        disabled={phoneReducesMotion}
        onPress={() => dispatch(displayChanged({ reduceMotion: !reduceMotion }))}
      />
    </Screen>
  );
}
