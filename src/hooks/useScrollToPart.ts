import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/**
 * Scrolls a long form to one of its parts. `scrollRef` goes on the `Screen`, `formRef` on a view
 * around all its content, and `refOf(part)` on a view around each part.
 */
export function useScrollToPart<Part extends string>() {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const parts = useRef(new Map<Part, View | null>());
  return {
    scrollRef,
    formRef,
    refOf: (part: Part) => (view: View | null) => {
      parts.current.set(part, view);
    },
    scrollTo(part: Part) {
      if (!formRef.current) return;
      parts.current
        .get(part)
        ?.measureLayout(formRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y, animated: false }),
        );
    },
  };
}
