import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/**
 * The lesser action takes a third, or more if its label needs it, and the main one the rest. At
 * large text they stack.
 */
export function ButtonPair({
  children: [lesser, main],
}: {
  children: [ReactElement, ReactElement];
}) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`${isLargeText ? 'gap-2' : 'flex-row gap-3'}`}>
      <View style={!isLargeText && tw`min-w-1/3`}>{lesser}</View>
      <View style={!isLargeText && tw`flex-1`}>{main}</View>
    </View>
  );
}
