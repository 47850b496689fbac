import { useSingleTap } from '../../hooks/useSingleTap';
import { Tappable, type TappableProps } from './Tappable';

/** A `Tappable` on which a double tap counts once, and doesn't reach whatever the first tap opens. */
export function SingleTappable({ onPress, ...rest }: TappableProps) {
  const { isResting, ...handlers } = useSingleTap(onPress);
  return <Tappable {...rest} {...handlers} aria-disabled={isResting} />;
}
