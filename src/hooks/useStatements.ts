import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Input, Output } from '../../domain/contract';
import { shareExport } from '../services/exportService';
import { useAction } from './useAction';
import { type Reading, useRead, useReadSetUp } from './useRead';
import { useDevice } from './useRuntime';

interface SavedPdf {
  uri: string;
  fileName: string;
  /** For a conversation that comes in parts, where the part before this one ends. */
  earlierSeq?: number | null;
}

type PdfCall = 'getStatement' | 'getFeeStatement' | 'getConversation';

export const useStatements = () => useRead('listStatements', {});

/** Fetches a PDF into a file, which the phone deletes at sign-out. */
export function usePdf<Name extends PdfCall>(
  name: Name,
  input: Input<Name>,
  keeping: { gcTime?: number } = {},
) {
  const [viewerError, setViewerError] = useState<Error | null>(null);
  const { documents } = useDevice();
  const { call, options, stateOf } = useReadSetUp(name, input, { transient: true });
  const query = useQuery({
    ...options,
    ...keeping,
    staleTime: Infinity,
    async queryFn({ signal }) {
      const { base64, ...details }: Output<PdfCall> = await call(name, input);
      // One that arrives after a sign-out must not be left on the phone.
      if (signal.aborted) throw new Error('The PDF is no longer wanted');
      return { ...details, uri: await documents.save(details.fileName, base64) };
    },
  });
  const { retry, ...state } = stateOf({
    error: query.error ?? viewerError,
    isFetching: query.isFetching,
  });
  const reading: Reading<SavedPdf> = {
    ...state,
    data: viewerError ? undefined : query.data,
    updatedAt: undefined,
    retry: () => retry().then(() => setViewerError(null)),
  };
  return { reading, onUnreadable: () => setViewerError(new Error('The PDF would not open')) };
}

export const useSharePdf = () =>
  useAction(({ device }, { uri, fileName }: SavedPdf) => device.documents.share(uri, fileName));

export const useShareExport = () => useAction(shareExport);
