import { ListRow } from '../molecules/ListRow.jsx';
import { RowGroup } from '../molecules/RowGroup.jsx';
import { Sheet } from './Sheet.jsx';

/** `actions` is `[{ icon, label, hint, isDestructive, onPress }]`, where falsy items are skipped. */
export function MenuSheet({ title, message, actions, onClose, children }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} message={message} onDismiss={onClose}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map((action) => {
          const tone = action.isDestructive ? 'error' : undefined;
          return (
            <ListRow
              key={action.label}
              icon={action.icon}
              tone={tone}
              title={action.label}
              titleColor={tone}
              subtitle={action.hint}
              trailing={null}
              onPress={() => handlePress(action)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
