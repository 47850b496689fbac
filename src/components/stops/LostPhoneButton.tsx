import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

/** For someone whose password has been accepted, but who can't get the code. */
export function LostPhoneButton() {
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      icon="phonelink-erase"
      label="I've lost my phone"
      onPress={() => navigation.navigate('LostPhone')}
    />
  );
}
