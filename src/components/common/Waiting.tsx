import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SLOW_AFTER } from '../../constants/timing';
import { useTheme } from '../../theme';
import { Button, Spinner, Text } from '../ui';

/** A spinner that offers Retry once the wait grows long. */
export function Waiting({ label, onRetry }: { label: string; onRetry(): void }) {
  const { tw } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retry() {
    setIsSlow(false);
    onRetry();
  }

  return (
    <View role="status" aria-busy style={tw`items-center gap-3 py-12`}>
      <Spinner large />
      <Text color="secondary" centred>
        {isSlow ? 'This is taking longer than usual.' : label}
      </Text>
      {isSlow && <Button label="Retry" kind="outline" onPress={retry} />}
    </View>
  );
}
