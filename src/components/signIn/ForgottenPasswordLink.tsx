import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

interface ForgottenPasswordLinkProps {
  /** Leave it out where whoever holds the phone may not be its owner. */
  email?: string;
  disabled: boolean;
  /** Called before the screen opens, so that a sheet can close. */
  onLeave?(): void;
}

export function ForgottenPasswordLink({
  email = '',
  disabled,
  onLeave,
}: ForgottenPasswordLinkProps) {
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      label="Forgotten your password?"
      disabled={disabled}
      onPress={() => {
        onLeave?.();
        navigation.navigate('ForgottenPassword', { email });
      }}
    />
  );
}
