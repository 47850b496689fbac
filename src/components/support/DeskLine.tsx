import { type Desk, deskStatus, formatReplyTime } from '../../../domain/support/desk';
import type { Instant } from '../../../domain/time/clock';
import { useNow } from '../../hooks/useBankTime';
import { useDesk } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import { Text } from '../ui';

function expectationOf(desk: Desk, now: Instant) {
  const { open, label } = deskStatus(desk, now);
  if (desk.typicalReplyMs === null) return { open, text: label };
  const pace = `recent replies took ${formatReplyTime(desk.typicalReplyMs)}`;
  return { open, text: `${label} · ${pace}${open ? '' : ' once open'}` };
}

/** Holds the line's place, so that the hours don't push the thread down when they arrive. */
const UNTIL_KNOWN = { open: true, text: "We'll answer while we're open" };

/** When to expect an answer. */
export function DeskLine() {
  const { tw } = useTheme();
  const desk = useDesk().data;
  const now = useNow();
  const { open, text } = desk ? expectationOf(desk, now) : UNTIL_KNOWN;
  return (
    <Text variant="small" color={open ? 'secondary' : 'amber'} centred style={tw`px-4 pb-2`}>
      {text}
    </Text>
  );
}
