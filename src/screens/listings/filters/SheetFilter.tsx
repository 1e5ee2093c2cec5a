import { type ReactElement, type ReactNode, useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { FilterChip } from './FilterChip';

interface SheetFilterProps<Change> {
  name: string;
  value: string | undefined;
  onChange: (change: Change) => void;
  /** Renders the sheet's content. Its `apply` calls `onChange` and closes the sheet. */
  children: (apply: (change: Change) => void) => ReactNode;
}

/** A filter's chip, and the sheet that it opens. */
export function SheetFilter<Change>({
  name,
  value,
  onChange,
  children,
}: SheetFilterProps<Change>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function apply(change: Change) {
    onChange(change);
    setIsOpen(false);
  }

  return (
    <>
      <FilterChip name={name} value={value} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        {children(apply)}
      </Sheet>
    </>
  );
}
