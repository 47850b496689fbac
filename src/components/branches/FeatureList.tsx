import { View } from 'react-native';
import type { Branch, Feature } from '../../../domain/branches/model';
import { useTheme } from '../../theme';
import { Card, Icon, Section, Text } from '../ui';
import { FEATURE_LOOKS } from './branchLook';

interface FeatureListProps {
  title: string;
  among: readonly Feature[];
  branch: Branch;
}

export function FeatureList({ title, among, branch }: FeatureListProps) {
  const { tw, isNarrow } = useTheme();
  const features = among.filter(feature => branch.features.includes(feature));
  return (
    <Section title={title}>
      <Card>
        <View style={tw`flex-row flex-wrap gap-y-3`}>
          {features.map(feature => (
            <View
              key={feature}
              style={tw`${isNarrow ? 'w-full' : 'w-1/2'} flex-row items-center gap-2 pr-2`}
            >
              <Icon name={FEATURE_LOOKS[feature].icon} color="green" size={20} />
              <Text variant="smallMedium" style={tw`shrink`}>
                {FEATURE_LOOKS[feature].label}
              </Text>
            </View>
          ))}
          {features.length === 0 && (
            <Text variant="small" color="secondary">
              Not known. Ask us before you travel.
            </Text>
          )}
        </View>
      </Card>
    </Section>
  );
}
