import type { Preferences } from '../../../domain/people/preferences';
import { useOnline } from '../../hooks/useOnline';
import { usePreference } from '../../hooks/useSettings';
import { Problem } from '../common';
import { Card, Choice } from '../ui';

interface PreferenceSwitchProps {
  name: keyof Preferences;
  label: string;
  description: string;
}

export function PreferenceSwitch({ name, ...words }: PreferenceSwitchProps) {
  const isOnline = useOnline();
  const { isOn, error, toggle } = usePreference(name);
  return (
    <>
      <Choice role="switch" {...words} checked={isOn} disabled={!isOnline} onPress={toggle} />
      {!!error && (
        <Card>
          <Problem error={error} />
        </Card>
      )}
    </>
  );
}
