import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { Product } from '../../../domain/applications/model';
import { useAppDispatch } from '../../store';
import { draftRemoved } from '../../store/applicationSlice';
import { useTheme } from '../../theme';
import { Button, Question } from '../ui';

export function DraftExits({ product }: { product: Product }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const leave = () => navigation.dispatch(StackActions.popToTop());
  return (
    <View style={tw`flex-row flex-wrap justify-around`}>
      <Button kind="link" label="Finish later" onPress={leave} />
      <Button
        kind="link"
        icon="delete-outline"
        label="Delete answers"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          destructive
          title="Delete your answers?"
          text="To apply after that, you'll need to start again."
          confirmLabel="Yes, delete them"
          onConfirm={() => {
            leave();
            dispatch(draftRemoved(product));
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
