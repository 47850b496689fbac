import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import type { Home } from '../../../domain/home/calls';
import { ANSWERS } from '../../../domain/support/answers';
import type { HelpTask } from '../../../domain/support/answers/model';
import { type TaskButton, tasksFor } from '../../constants/helpTasks';
import { useLastHome } from '../../hooks/useHome';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { navigationRef } from '../../navigation/navigationRef';
import type { RouteParams } from '../../navigation/routes';
import { MessageUsButton } from '../support/MessageUsButton';
import { Button } from '../ui';

const opening = ({ route, paramsIn }: TaskButton, home: Home | undefined) =>
  CommonActions.navigate(route, home && paramsIn?.(home));

/** The button that does an answer's job for this reader, above the way to a person. */
export function AnswerButtons(answer: RouteParams['Answer']) {
  const navigation = useNavigation();
  const routeNames = useNavigationState(state => state.routeNames);
  const home = useLastHome();
  const { labelFor, signIn } = useSignInFirst();
  const { tasks, question } = ANSWERS[answer.answerId];
  const asked = answer.asked ?? question;
  const useful = tasksFor(tasks, home);
  const possible = useful.find(({ route }) => routeNames.includes(route));

  /** Whoever signs in may have no use for the task that was offered. */
  function carryOn(theirs: Home) {
    const [task] = tasksFor(tasks, theirs);
    if (task) navigationRef.dispatch(opening(task, theirs));
    else navigationRef.navigate('Answer', answer);
  }

  const [first] = useful;
  if (!first || first.route === 'Messages') return <MessageUsButton question={asked} />;
  return (
    <>
      {possible ? (
        <Button
          label={possible.label}
          onPress={() => navigation.dispatch(opening(possible, home))}
        />
      ) : (
        <Button label={labelFor(first.label)} onPress={() => signIn(carryOn)} />
      )}
      <MessageUsButton label="Still need help?" kind="link" question={asked} />
    </>
  );
}

export function OtherTaskButton({ task }: { task: HelpTask }) {
  const navigation = useNavigation();
  const home = useLastHome();
  const [other] = tasksFor([task], home);
  if (!home || !other) return null;
  return (
    <Button
      kind="outline"
      label={other.label}
      onPress={() => navigation.dispatch(opening(other, home))}
    />
  );
}
