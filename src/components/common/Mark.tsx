import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../../constants/mark';
import { colors } from '../../theme';

export const Mark = ({ size = 48 }: { size?: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Rect width={MARK.size} height={MARK.size} rx={12} fill={colors.charcoal} />
      <Path d={MARK.stems} stroke={colors.lime} strokeWidth={MARK.stemWidth} fill="none" />
      <Path d={MARK.leaves} fill={colors.lime} />
      <Path d={MARK.stump} fill={colors.card} />
    </Svg>
  </View>
);
