import { useState } from 'react';

/** Steps through a paged read. Give `cursor` to the read, and its `next` to `buttons`. */
export function usePaging() {
  const [cursors, setCursors] = useState<string[]>([]);
  return {
    cursor: cursors.at(-1),
    buttons: (next?: string | null) =>
      (next || cursors.length > 0) && (
        <div className="buttons">
          <button
            type="button"
            disabled={cursors.length === 0}
            onClick={() => setCursors(cursors.slice(0, -1))}
          >
            Newer
          </button>
          <button
            type="button"
            disabled={!next}
            onClick={() => next && setCursors([...cursors, next])}
          >
            Older
          </button>
        </div>
      ),
  };
}
