import { identityForm } from '../../../../domain/applications/answers';
import { PhotoField } from '../PhotoField';
import type { Step } from './step';

export const identityStep: Step = {
  title: 'Your identity',
  schema: () => identityForm,
  Fields: ({ field }) => (
    <>
      <PhotoField
        {...field('idDoc')}
        kind="identity"
        label="Photo of your ID"
        noun="ID photo"
        guidance="A passport or driving licence, with all four corners showing."
      />
      <PhotoField
        {...field('selfie')}
        kind="selfie"
        label="Selfie"
        noun="selfie"
        guidance="Face the camera in good light, so that we can match you to your ID."
      />
    </>
  ),
};
