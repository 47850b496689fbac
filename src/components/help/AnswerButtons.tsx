import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import type { HelpAnswer } from '../../../domain/support/answers/model';
import { HELP_TASKS } from '../../constants/helpTasks';
import { useHome } from '../../hooks/useHome';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import { MessageUsButton } from '../support/MessageUsButton';
import { Button } from '../ui';

/** The button that does an answer's job for this reader, above the way to a person. */
export function AnswerButtons({ tasks, question }: Pick<HelpAnswer, 'tasks' | 'question'>) {
  const navigation = useNavigation();
  const routeNames = useNavigationState(state => state.routeNames);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const home = useHome().data;
  const { labelFor, signIn } = useSignInFirst();
  const main = HELP_TASKS[tasks[0]];
  const possible = tasks
    .map(task => HELP_TASKS[task])
    .filter(({ suits }) => !isUnlocked || !home || !suits || suits(home))
    .find(({ route }) => routeNames.includes(route));

  const task = possible ?? (isUnlocked ? HELP_TASKS.message : main);
  if (task === HELP_TASKS.message) return <MessageUsButton question={question} />;
  const opening = CommonActions.navigate(task.route);
  return (
    <>
      {possible ? (
        <Button label={task.label} onPress={() => navigation.dispatch(opening)} />
      ) : (
        <Button
          label={labelFor(task.label)}
          onPress={() => signIn(() => navigationRef.dispatch(opening))}
        />
      )}
      <MessageUsButton label="Still need help?" kind="link" question={question} />
    </>
  );
}
