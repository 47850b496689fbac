import type { AnswerId } from '../../../domain/support/answers';
import { AddPhotoScreen } from '../../screens/support/AddPhotoScreen';
import { AnswerScreen } from '../../screens/support/AnswerScreen';
import { ConversationScreen } from '../../screens/support/ConversationScreen';
import { HelpScreen } from '../../screens/support/HelpScreen';
import { MessagesScreen } from '../../screens/support/MessagesScreen';
import { SentDocumentScreen } from '../../screens/support/SentDocumentScreen';
import { SentPhotoScreen } from '../../screens/support/SentPhotoScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type SupportParams = {
  Help: undefined;
  /** `asked` is the question in the customer's own words. */
  Answer: { answerId: AnswerId; asked?: string };
  Messages: undefined;
  AddPhoto: undefined;
  SentPhoto: { photoKey: string };
  SentDocument: { mediaKey: string; name: string };
  Conversation: { beforeSeq?: number };
};

export const supportRoutes: RouteTable<SupportParams> = {
  Help: { screen: HelpScreen, when: EVERYONE, isTab: true },
  Answer: { screen: AnswerScreen, when: EVERYONE },
  Messages: { screen: MessagesScreen, when: ['signedIn'] },
  AddPhoto: { screen: AddPhotoScreen, when: ['signedIn'] },
  SentPhoto: { screen: SentPhotoScreen, when: ['signedIn'] },
  SentDocument: { screen: SentDocumentScreen, when: ['signedIn'] },
  Conversation: { screen: ConversationScreen, when: ['signedIn'] },
};
