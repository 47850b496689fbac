import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnreadReplies } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import { IconButton, Text } from '../ui';

interface TitleBarProps {
  title: string;
  isTab: boolean;
  hasHelp: boolean;
  action?: ReactNode;
}

export const TitleBar = memo(function TitleBar({ title, isTab, hasHelp, action }: TitleBarProps) {
  const { tw, isLargeText } = useTheme();
  const navigation = useNavigation();
  const unread = useUnreadReplies();
  const { key } = useRoute();
  const depth = useNavigationState(state => state.routes.findIndex(route => route.key === key));
  // A tab has no Back button, because the tab bar leads back to Home.
  const hasBack = depth > (isTab ? 1 : 0);
  return (
    <View style={tw`flex-row items-center min-h-15 py-1 pr-1 ${hasBack ? 'pl-1' : 'pl-4'}`}>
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
      {action}
      {hasHelp && (
        <IconButton
          icon="help-outline"
          label="Help"
          color="secondary"
          unread={isTab ? 0 : unread}
          onPress={() => navigation.navigate('Help', undefined, { pop: true })}
        />
      )}
    </View>
  );
});
