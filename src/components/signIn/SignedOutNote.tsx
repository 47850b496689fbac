import upperFirst from 'lodash-es/upperFirst';
import { useAppDispatch, useAppSelector } from '../../store';
import { endingRead } from '../../store/sessionSlice';
import { Button, Callout, Text } from '../ui';

/** Shows after the bank has ended this phone's session, until it is dismissed or someone signs in. */
export function SignedOutNote() {
  const dispatch = useAppDispatch();
  const ending = useAppSelector(state => state.session.ending);
  if (!ending) return null;
  return (
    <Callout alert tone="amber" icon="logout" title="You've been signed out" text={ending.reason}>
      {ending.lost.length > 0 && (
        <Text variant="small">
          {[
            "This hadn't reached us, and has been deleted from the phone:",
            ...ending.lost.map(upperFirst),
          ].join('\n• ')}
        </Text>
      )}
      <Button kind="outline" label="OK" onPress={() => dispatch(endingRead())} />
    </Callout>
  );
}
