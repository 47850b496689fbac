import { createContext, type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { Text } from './Text';

export const CARD = 'bg-card border border-line rounded-card';

/**
 * Each part of a shared card draws a hairline on top and is pulled up by as much. The card clips
 * the first line, so no part needs to know its position. It would clip a focus ring too, so the
 * ring is drawn inside.
 */
const PART_OF_CARD = '-mt-px border-t border-line -outline-offset-2';

const FrameContext = createContext(CARD);

/** The classes that frame a row or card: a card of its own, or a hairline inside `Rows`. */
export const useFrame = () => useContext(FrameContext);

/** One card, shared by every `Row`, `Choice` and `Card` inside it and parted by hairlines. */
export function Rows({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  return (
    <View style={tw`${useFrame()} overflow-hidden`}>
      <FrameContext value={PART_OF_CARD}>{children}</FrameContext>
    </View>
  );
}

const SLICE = 'bg-card border-t border-l border-r border-line -outline-offset-2';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
}

/** In a virtualised list, has one `Row`, `Choice` or `Rows` draw its own slice of a shared card. */
export function CardSlice({ isFirst, isLast, children }: PropsWithChildren<CardSliceProps>) {
  const ends = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'border-b rounded-b-card' : ''}`;
  return <FrameContext value={`${SLICE} ${ends}`}>{children}</FrameContext>;
}

interface CardProps {
  /** A screen's first card, with the cropped pale disc. */
  lead?: boolean;
  classes?: string;
}

export function Card({ lead, classes = '', children }: PropsWithChildren<CardProps>) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`${useFrame()} overflow-hidden p-4 gap-2 ${classes}`}>
      {lead && !isLargeText && (
        <View style={tw`absolute -top-7 -right-5 size-24 rounded-full bg-selected`} />
      )}
      {children}
    </View>
  );
}

interface FigureCardProps {
  label: string;
  figure: string;
  figureColor?: Color;
  testID?: string;
}

/** A screen's main figure, such as a balance. Its children are the `Detail`s that explain it. */
export function FigureCard(props: PropsWithChildren<FigureCardProps>) {
  const { label, figure, figureColor, testID, children } = props;
  return (
    <Card lead classes="gap-1 py-3">
      <View>
        <Text variant="small" color="secondary" selectable>
          {label}
        </Text>
        <Text variant="display" color={figureColor} testID={testID}>
          {figure}
        </Text>
      </View>
      {children}
    </Card>
  );
}
