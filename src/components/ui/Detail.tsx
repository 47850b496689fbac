import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { Card, Rows } from './Card';
import { Text } from './Text';

interface DetailProps {
  label: string;
  value: string;
  color?: Color;
}

/** A label and its value: side by side while they fit, and stacked when they don't or text is large. */
export function Detail({ label, value, color }: DetailProps) {
  const { tw, isLargeText } = useTheme();
  return (
    <View accessible style={!isLargeText && tw`flex-row flex-wrap justify-between gap-x-4`}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="smallStrong" color={color} selectable>
        {value}
      </Text>
    </View>
  );
}

/** A card of details, by label. Those with no value are left out. */
export function DetailCard({
  details,
}: {
  details: Record<string, string | false | null | undefined>;
}) {
  return (
    <Rows>
      {Object.entries(details).map(([label, value]) =>
        value ? (
          <Card key={label} classes="py-3">
            <Detail label={label} value={value} />
          </Card>
        ) : null,
      )}
    </Rows>
  );
}
