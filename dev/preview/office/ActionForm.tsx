import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import * as v from 'valibot';
import { typedPounds } from '../../../domain/core/fields';
import { isRefusal } from '../../../domain/core/refusal';

/** What was entered in a form, by each input's name. */
export interface Entered {
  text(name: string): string;
  pence(name: string): number;
  data: FormData;
}

interface ActionFormProps {
  title: string;
  /** A button for each, by label. An action may give the words to show when it is done. */
  actions: Record<string, (entered: Entered) => Promise<unknown>>;
}

function sayIfWaiting(error: unknown) {
  if (isRefusal(error, 'needs_approval')) return `${error.message} See Approvals, at the top.`;
  throw error;
}

export function ActionForm({ title, actions, children }: PropsWithChildren<ActionFormProps>) {
  const queries = useQueryClient();
  const { mutate, data, error, isPending, isSuccess } = useMutation({
    async mutationFn(form: FormData) {
      const text = (name: string) => String(form.get(name) ?? '');
      return actions[text('action')]?.({
        text,
        pence: name => v.parse(typedPounds, text(name)),
        data: form,
      }).catch(sayIfWaiting);
    },
    onSettled: () => queries.invalidateQueries(),
  });

  return (
    <form
      aria-label={title}
      onSubmit={event => {
        event.preventDefault();
        mutate(new FormData(event.currentTarget, (event.nativeEvent as SubmitEvent).submitter));
      }}
    >
      <h2>{title}</h2>
      {children}
      <div className="buttons">
        {Object.keys(actions).map(label => (
          <button key={label} name="action" value={label} disabled={isPending}>
            {label}
          </button>
        ))}
      </div>
      {error && <p role="alert">{error.message}</p>}
      {isSuccess && <p role="status">{typeof data === 'string' ? data : 'Done.'}</p>}
    </form>
  );
}
