import { RecordList } from '#components/organisms/RecordList.jsx';
import { useToday } from '#hooks/useNow.js';
import { useScrollReset } from '#hooks/useScrollReset.js';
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
