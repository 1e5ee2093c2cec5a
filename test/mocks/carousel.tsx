import { useImperativeHandle, useState } from 'react';

// The real carousel updates on animation frames, which outlive a test. This one shows one item.
export function Carousel({ ref, data, defaultIndex, renderItem }) {
  const [index, setIndex] = useState(defaultIndex);
  useImperativeHandle(ref, () => ({ scrollTo: (options) => setIndex(options.index) }));
  return renderItem({ item: data[index], index });
}
