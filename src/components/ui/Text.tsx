import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Color, useTheme } from '../../theme';

const VARIANTS = {
  hero: 'font-heavy text-4xl',
  display: 'font-heavy text-3xl',
  title: 'font-heading text-2xl',
  heading: 'font-heading text-xl',
  subheading: 'font-heading text-lg',
  strong: 'font-heading text-base',
  medium: 'font-strong text-base',
  body: 'font-regular text-base',
  smallStrong: 'font-heading text-sm',
  smallMedium: 'font-strong text-sm',
  small: 'font-regular text-sm',
  captionStrong: 'font-strong text-xs',
  caption: 'font-regular text-xs',
  label: 'font-heavy text-xs uppercase tracking-wider',
};

export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  centred?: boolean;
}

/** The theme has already allowed for the phone's text size, so native scaling is off. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  centred,
  style,
  ...rest
}: TextProps) {
  const { tw } = useTheme();
  const classes = `${VARIANTS[variant]} text-${color} max-w-full ${centred ? 'text-center' : ''}`;
  return <NativeText allowFontScaling={false} style={[tw.style(classes), style]} {...rest} />;
});
