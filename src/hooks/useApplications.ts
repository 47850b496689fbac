import { answersFrom } from '../../domain/applications/answers';
import type { Product } from '../../domain/applications/model';
import { confirmMobile, returnToApplication, submitDraft } from '../services/applicationService';
import { createSignIn } from '../services/signInService';
import { useAppDispatch, useAppSelector } from '../store';
import { draftOpened } from '../store/applicationSlice';
import { selectUserId } from '../store/sessionSlice';
import { useAction, useCall } from './useAction';
import { useHome } from './useHome';
import { useRead } from './useRead';
import { useDevice } from './useRuntime';

export const useDrafts = () => useAppSelector(state => state.application.drafts);

export const useDraft = (product: Product) => useDrafts().find(draft => draft.product === product);

export const useDetailsOnFile = (enabled = true) => useRead('getDetailsOnFile', {}, { enabled });

/** Resumes a product's draft, or starts one from whatever details the bank already has. */
export function useOpenDraft(product: Product) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const ownerId = useAppSelector(selectUserId);
  const isEstablished = useHome().data?.isEstablished;
  const needsDetails = isEstablished === false;
  const { data, error } = useDetailsOnFile(needsDetails);
  const onFile = data && answersFrom(data);
  return {
    onFile,
    /** If the details can't be read, the draft starts empty. */
    isLoading: needsDetails && !data && !error,
    open: () =>
      dispatch(draftOpened({ id: device.newUuid(), product, ownerId, isEstablished, onFile })),
  };
}

export const useApplication = (applicationId: string) =>
  useRead('getApplicationStatus', { applicationId });

export const useCheckEligibility = () => useCall('checkEligibility');
export const useRequestMobileCode = () => useCall('requestMobileCode');
export const useConfirmMobile = () => useAction(confirmMobile);
export const useReturnToApplication = () => useAction(returnToApplication);
export const useSubmitApplication = () => useAction(submitDraft, ['applications']);
export const useAnswerRequest = () => useCall('answerApplicationRequest', ['applications']);
export const useCreateSignIn = () => useAction(createSignIn, ['profile']);
