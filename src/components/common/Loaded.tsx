import type { ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import type { Reading } from '../../hooks/useRead';
import { problemText } from '../../utils/problem';
import { Button } from '../ui';
import { Freshness } from './Freshness';
import { Placeholder } from './Placeholder';
import { Waiting } from './Waiting';

interface NotLoadedProps<Data> {
  reading: Reading<Data>;
  /** Fits "Loading …" and "We couldn't load …", like "your transactions". */
  what: string;
}

/** The offline, error or loading state of a read that has no data. */
export function NotLoaded({ reading: { error, retry }, what }: NotLoadedProps<unknown>) {
  const isOnline = useOnline();
  if (!isOnline) {
    return <Placeholder icon="cloud-off" title="You're offline" text={`Connect to see ${what}.`} />;
  }
  return error ? (
    <Placeholder
      icon="error-outline"
      tone="red"
      title={`We couldn't load ${what}`}
      text={problemText(error)}
    >
      <Button label="Retry" kind="outline" onPress={retry} />
    </Placeholder>
  ) : (
    <Waiting label={`Loading ${what}`} onRetry={retry} />
  );
}

/** Draws a read's data, under its age if it is stale, or else says why there is none. */
export function Loaded<Data>(props: NotLoadedProps<Data> & { children(data: Data): ReactNode }) {
  const { reading, what, children } = props;
  if (reading.data === undefined) return <NotLoaded reading={reading} what={what} />;
  return (
    <>
      <Freshness reading={reading} />
      {children(reading.data)}
    </>
  );
}
