import { Deferred, Screen } from '../../components/common';
import { Composer } from '../../components/support/Composer';
import { ThreadList } from '../../components/support/ThreadList';
import type { ScreenProps } from '../../types/navigation';

export const MessagesScreen = ({ navigation }: ScreenProps<'Messages'>) => (
  <Screen
    isHelp
    title="Messages"
    scrolls={false}
    footer={<Composer onAddPhoto={() => navigation.navigate('AddPhoto')} />}
  >
    <Deferred>
      <ThreadList />
    </Deferred>
  </Screen>
);
