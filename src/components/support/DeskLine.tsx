import { deskStatus, formatReplyTime } from '../../../domain/support/desk';
import { useNow } from '../../hooks/useBankTime';
import { useDesk } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import { Text } from '../ui';

/** When to expect an answer. */
export function DeskLine() {
  const { tw } = useTheme();
  const desk = useDesk().data;
  const now = useNow();
  if (!desk) return null;
  const { open, label } = deskStatus(desk, now);
  const pace =
    desk.typicalReplyMs !== null &&
    ` · recent replies took ${formatReplyTime(desk.typicalReplyMs)}${open ? '' : ' once open'}`;
  return (
    <Text variant="small" color={open ? 'secondary' : 'amber'} centred style={tw`px-4 pb-2`}>
      {label}
      {pace}
    </Text>
  );
}
