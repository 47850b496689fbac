import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { TONES } from '../../theme/tones';
import { useFrame } from './Card';
import { type Emblem, Icon, IconTile } from './Icon';
import { SingleTappable } from './SingleTappable';
import { type Status, StatusPill } from './StatusPill';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** The least that a row takes, as `min-h-14` below sets it. Lists use it to count the rows in view. */
export const ROW_HEIGHT = 56;

interface RowProps extends Partial<
  Pick<TappableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'>
> {
  /** Names the title from above, when the title is a value such as a sort code. */
  label?: string;
  title: string;
  subtitle?: string;
  emblem?: Emblem;
  /** A coloured word or two, at the start of the subtitle. */
  status?: Status;
  /** A status that is a phrase, such as opening hours, on a line of its own. */
  pill?: Status;
  /** An amount or a distance, at the end of the row. */
  figure?: string;
  figureColor?: Color;
  /** In place of the chevron: an `Icon` if the row has `onPress`, or else an `IconButton`. */
  trailing?: ReactNode;
  /** No frame or padding, for a row on the page itself or among a `Card`'s content. */
  bare?: boolean;
  /** Drops the emblem on a narrow screen, to leave room for the words. The default with a figure. */
  crowded?: boolean;
  /** Set it if a press starts something or opens a sheet, so that a double tap counts once. */
  singleTap?: boolean;
}

/** A status of several words ends its line, or a sort code after it would be split over two. */
const withStatus = ({ label, tone }: Status, subtitle?: string) => (
  <>
    <Text variant="smallStrong" color={TONES[tone].color}>
      {label}
    </Text>
    {!!subtitle && (
      <>
        {label.includes(' ') ? '\n' : ' · '}
        <Text variant="small" color="secondary">
          {subtitle}
        </Text>
      </>
    )}
  </>
);

/** Lets an e-mail address or a file's name wrap before its "@" or a dot, and not inside a word. */
const withBreaks = (text: string) => text.replace(/@|\.[a-z]/gi, '\u200b$&');

/**
 * The list row: a card by itself, or part of one inside `Rows`. At large text the emblem is left
 * out and the figure drops below the words.
 */
export function Row({
  label,
  title,
  subtitle,
  emblem,
  status,
  pill,
  figure,
  figureColor,
  trailing,
  bare,
  crowded = figure !== undefined,
  singleTap,
  onPress,
  ...control
}: RowProps) {
  const { tw, isLargeText, isNarrow } = useTheme();
  const frame = `${useFrame()} min-h-14 px-4 ${isLargeText || pill ? 'py-3' : 'py-2'}`;
  const classes = `flex-row items-center gap-3 ${bare ? '' : frame}`;
  const hasRoom = !isLargeText && !(isNarrow && crowded);
  // On Android, text that can be selected swallows the tap that was meant for its row.
  const selectable = !onPress;
  const figureText = figure !== undefined && (
    <Text variant="strong" color={figureColor}>
      {figure}
    </Text>
  );
  const hasOnlyTitle = !label && !subtitle && !status && !pill && !(isLargeText && figureText);
  const titleText = (
    <Text variant="medium" selectable={selectable} style={hasOnlyTitle && tw`flex-1`}>
      {/* Text that can be copied is left as it is, or the breaks would be copied with it. */}
      {isLargeText && !selectable ? withBreaks(title) : title}
    </Text>
  );
  const content = (
    <>
      {emblem && hasRoom && <IconTile icon={emblem.icon} tone={emblem.tone} />}
      {hasOnlyTitle ? (
        titleText
      ) : (
        <View style={tw`flex-1`}>
          {!!label && (
            <Text variant="small" color="secondary" style={tw`-mb-0.5`}>
              {label}
            </Text>
          )}
          {titleText}
          {!!(status ?? subtitle) && (
            <Text variant="small" color="secondary" selectable={selectable} style={tw`-mt-0.5`}>
              {status ? withStatus(status, subtitle) : subtitle}
            </Text>
          )}
          {pill && (
            <View style={tw`pt-1`}>
              <StatusPill label={pill.label} tone={pill.tone} />
            </View>
          )}
          {isLargeText && figureText}
        </View>
      )}
      {!isLargeText && figureText}
      {trailing ? (
        <View style={tw`min-w-12 -my-2 -mx-3 items-center`}>{trailing}</View>
      ) : (
        onPress && !figureText && <Icon name="chevron-right" color="secondary" />
      )}
    </>
  );

  const Control = singleTap ? SingleTappable : Tappable;
  return onPress ? (
    <Control classes={classes} onPress={onPress} {...control}>
      {content}
    </Control>
  ) : (
    <View accessible={!trailing} style={tw.style(classes)}>
      {content}
    </View>
  );
}
