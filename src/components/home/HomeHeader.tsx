import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Home } from '../../../domain/home/calls';
import { ukMinutes } from '../../../domain/time/ukTime';
import { useNow } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import { Avatar, IconButton, Text } from '../ui';

const partOfDay = (hour: number) => (hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening');

export function HomeHeader({ home }: { home: Home }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const hour = ukMinutes(useNow()) / 60;
  const name = home.businessName ?? 'Coppice';
  return (
    <View style={tw`flex-row items-center gap-3 pt-2 -mr-3`}>
      <Avatar name={name} />
      <View style={tw`flex-1`}>
        <Text variant="small" color="secondary">
          Good {partOfDay(hour)}, {home.firstName}
        </Text>
        <Text role="heading" variant="subheading">
          {name}
        </Text>
      </View>
      <IconButton
        icon="notifications-none"
        label="Notices"
        unread={home.unread.notices}
        onPress={() => navigation.navigate('Notices')}
      />
    </View>
  );
}
