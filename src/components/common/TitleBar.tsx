import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { IconButton, Text } from '../ui';

export function TitleBar({ title, isTab }: { title: string; isTab: boolean }) {
  const { tw, isLargeText } = useTheme();
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = useNavigationState(state => state.routes.findIndex(route => route.key === key));
  // A tab sits directly on Home, and the bar beneath it is the way back.
  const hasBack = depth > (isTab ? 1 : 0);
  return (
    <View style={tw`flex-row items-center min-h-15 pr-1 ${hasBack ? 'pl-1' : 'pl-4'}`}>
      {hasBack && <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />}
      <View style={tw`flex-1`}>
        {!!title && (
          <Text
            role="heading"
            variant={isLargeText ? 'smallStrong' : hasBack ? 'heading' : 'title'}
            color="title"
          >
            {title}
          </Text>
        )}
      </View>
    </View>
  );
}
