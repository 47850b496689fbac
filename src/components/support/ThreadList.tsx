import { FlatList, View } from 'react-native';
import { earlierThan } from '../../../domain/support/messages';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { useThread } from '../../hooks/useSupport';
import { readEarlier } from '../../services/threadService';
import { useTheme } from '../../theme';
import { Freshness, NotLoaded, Placeholder, Problem } from '../common';
import { Button, IconButton } from '../ui';
import { DeskLine } from './DeskLine';
import { MessageBubble } from './MessageBubble';
import { OutgoingBubble } from './OutgoingBubble';
import { ReadMarks, useIdsInView } from './ReadMarks';
import { ThreadLine } from './ThreadLine';
import type { ThreadRow } from './threadRows';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';
import { WhileWaiting } from './WhileWaiting';

function renderRow({ item: row }: { item: ThreadRow }) {
  switch (row.kind) {
    case 'message':
      return <MessageBubble message={row.message} isRead={row.isRead} />;
    case 'outgoing':
      return <OutgoingBubble outgoing={row.outgoing} isHeldUp={row.isHeldUp} />;
    case 'date':
    case 'new':
      return <ThreadLine label={row.label} ruled={row.kind === 'new'} />;
  }
}

const isCustomers = (row?: ThreadRow) =>
  row?.kind === 'outgoing' || (row?.kind === 'message' && !row.message.fromAgent);

/** The thread. At large text the hours scroll with it, to leave room for the messages. */
export function ThreadList() {
  const { tw, isLargeText } = useTheme();
  const isOnline = useOnline();
  const reading = useThread();
  const thread = reading.data;
  const rows = useThreadRows(thread);
  const { idsInView, viewProps } = useIdsInView();
  const { listProps, isScrolledBack, goToLatest } = useThreadScroll(rows, reading.isUpdating);
  const unread = thread?.unreadSeqs.length ?? 0;
  const earlier = useAction(readEarlier);
  const hasEarlier = earlierThan(thread?.messages ?? []) !== undefined;
  const mayLoad = hasEarlier && isOnline && !earlier.isPending && !earlier.error;

  const above = (
    <View>
      {!thread && <NotLoaded reading={reading} what="your messages" />}
      {thread && rows.length === 0 && (
        <Placeholder
          icon="forum"
          tone="green"
          title="How can we help?"
          text="Write to us below. A person will answer here, and we'll text you if you miss it."
        />
      )}
      <Problem error={earlier.error} />
      {hasEarlier && (
        <Button
          label={isOnline ? 'Show earlier messages' : 'Connect to see earlier messages'}
          kind="link"
          busy={earlier.isPending}
          disabled={!isOnline}
          onPress={earlier.mutate}
        />
      )}
    </View>
  );
  const below = (
    <View style={tw`gap-2 pt-1`}>
      {isLargeText && <DeskLine />}
      <WhileWaiting isUnanswered={isCustomers(rows[0])} />
      <Freshness reading={reading} />
    </View>
  );

  return (
    <>
      <ReadMarks thread={thread} idsInView={idsInView} />
      {!isLargeText && <DeskLine />}
      <FlatList
        {...viewProps}
        {...listProps}
        inverted
        role="log"
        aria-label="Your messages with Coppice"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow justify-end px-4 py-2`}
        onEndReached={() => mayLoad && earlier.mutate()}
        onEndReachedThreshold={0.5}
        ListFooterComponent={above}
        ListHeaderComponent={below}
      />
      {isScrolledBack && (
        <View style={tw`absolute bottom-3 right-4`}>
          <IconButton
            outlined
            icon="arrow-downward"
            label="Go to the latest message"
            unread={unread}
            onPress={goToLatest}
          />
        </View>
      )}
    </>
  );
}
