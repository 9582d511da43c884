import { useRowsByIds } from '#hooks/useRows.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Avatar } from '../../atoms/Avatar.jsx';
import { Row } from '../../atoms/Row.jsx';

const MAX_AVATAR_COUNT = 2;

export function AssigneeAvatars({ userIds }) {
  const users = useRowsByIds('user', userIds);
  if (users.length === 0) return null;
  return (
    <Row gap="xs" role="img" aria-label={users.map((user) => user.name).join(', ')}>
      {users.slice(0, MAX_AVATAR_COUNT).map((user) => (
        <Avatar key={user.id} name={user.name} size={26} />
      ))}
      {users.length > MAX_AVATAR_COUNT && (
        <AppText variant="caption" color="textSecondary">
          +{users.length - MAX_AVATAR_COUNT}
        </AppText>
      )}
    </Row>
  );
}
