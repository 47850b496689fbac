import type { Input } from '../../domain/contract';
import { useRead } from './useRead';

export const useTerms = () => useRead('listTerms', {}, { neverFresh: true });
export const useAcceptedTerms = () => useRead('listAcceptedTerms', {});
export const useTermsText = (version: Input<'getTermsText'>) => useRead('getTermsText', version);
