import { confirmMobile, returnToApplication, submitDraft } from '../services/applicationService';
import { useAppSelector } from '../store';
import { useAction, useCall } from './useAction';
import { useRead } from './useRead';

export const useDraft = () => useAppSelector(state => state.application.draft);

export const useApplication = (applicationId: string) =>
  useRead('getApplicationStatus', { applicationId });

export const useCheckEligibility = () => useCall('checkEligibility');
export const useRequestMobileCode = () => useCall('requestMobileCode');
export const useConfirmMobile = () => useAction(confirmMobile);
export const useReturnToApplication = () => useAction(returnToApplication);
export const useSubmitApplication = () => useAction(submitDraft, ['applications']);
export const useAnswerRequest = () => useCall('answerApplicationRequest', ['applications']);
export const useCreateSignIn = () => useCall('createSignIn', ['profile']);
