import { Text, View } from 'react-native';
import { useTheme } from '../../theme';

/** A count on the corner of an icon. It keeps the icon's size, and the control's label repeats it. */
export function Badge({ count }: { count: number }) {
  const { tw } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      style={tw`absolute -top-2 -right-3 h-5 min-w-5 px-1 rounded-full bg-red items-center justify-center`}
    >
      <Text allowFontScaling={false} style={tw`font-heavy text-[12px] text-card`}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}
