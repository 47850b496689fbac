import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { CARD } from './Card';
import { Icon } from './Icon';
import { type Emblem, IconTile } from './IconTile';
import { type Status, StatusPill } from './StatusPill';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  title: string;
  subtitle?: string;
  emblem?: Emblem;
  status?: Status;
  /** An amount or a distance, at the end of the row. */
  figure?: string;
  figureColor?: Color;
  onPress?(): void;
  /** No card of its own, for use inside one. */
  bare?: boolean;
  /** On a narrow screen, the words need the emblem's room. So it is for any card with a figure. */
  crowded?: boolean;
}

/** The list row. At large text the emblem gives way and the figure drops below the words. */
export function Row(props: RowProps) {
  const { title, subtitle, emblem, status, figure, figureColor, onPress, bare } = props;
  const { crowded = !bare && figure !== undefined } = props;
  const { tw, isLargeText, isNarrow } = useTheme();
  const hasRoom = !isLargeText && !(isNarrow && crowded);
  const classes = `flex-row items-center gap-3 ${bare ? 'rounded-control' : `${CARD} px-4 py-3`}`;
  const figureText = figure !== undefined && (
    <Text variant="strong" color={figureColor}>
      {figure}
    </Text>
  );
  const content = (
    <>
      {emblem && hasRoom && <IconTile icon={emblem.icon} tone={emblem.tone} />}
      <View style={tw`flex-1 gap-1`}>
        <View>
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text variant="small" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {status && <StatusPill label={status.label} tone={status.tone} />}
        {isLargeText && figureText}
      </View>
      {!isLargeText && figureText}
      {onPress && !figureText && <Icon name="chevron-right" color="secondary" />}
    </>
  );

  return onPress ? (
    <Tappable classes={classes} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={tw.style(classes)}>{content}</View>
  );
}
