import { useEffect, useRef, useState } from 'react';

import { ORDER_VIEWS } from '../../constants/orderViews';
import { TOUCH_TARGET } from '../../theme';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function OrderViewChips({ selectedId, counts = {}, onSelect }) {
  const scrollRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[selectedId] ?? 0;

  // A link from Home can select a chip that is off screen.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - 3 * TOUCH_TARGET) });
  }, [selectedOffset]);

  function recordOffset(viewId, offset) {
    setChipOffsets((offsets) => ({ ...offsets, [viewId]: offset }));
  }

  return (
    <ChipRow ref={scrollRef}>
      {ORDER_VIEWS.map(({ id, label }) => (
        <Chip
          key={id}
          label={id in counts ? `${label} ${counts[id]}` : label}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={(event) => recordOffset(id, event.nativeEvent.layout.x)}
        />
      ))}
    </ChipRow>
  );
}
