import { type PropsWithChildren, useState } from 'react';

/** Its children exist only while it is open, so their reads are made, and audited, only then. */
export function Fold({
  title,
  className,
  children,
}: PropsWithChildren<{ title: string; className?: string }>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details className={className} onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>{title}</summary>
      {isOpen && <div>{children}</div>}
    </details>
  );
}
