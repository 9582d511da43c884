import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useToday } from '#hooks/useNow.js';
import { RecordList } from '../RecordList.jsx';
import { EquipmentCard } from './EquipmentCard.jsx';

/** A RecordList of equipment, which scrolls to its top when `resetKey` changes. */
export function EquipmentCardList({ resetKey, hasCustomerNames, selectedId, onOpen, ...listProps }) {
  const today = useToday();
  const listRef = useScrollReset(resetKey);

  const renderItem = (equipment) => (
    <EquipmentCard
      equipment={equipment}
      today={today}
      hasCustomerName={hasCustomerNames}
      isSelected={equipment.id === selectedId}
      onOpen={onOpen}
    />
  );
  return <RecordList ref={listRef} renderItem={renderItem} {...listProps} />;
}
