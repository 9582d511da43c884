import { buildSearchText } from '@wrenchbook/domain/values/text.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { filterByQuery } from '#repositories/search.js';
import { sortByText } from '#repositories/sortByText.js';
import { UserCard } from './UserCard.jsx';

const VIEW_PREDICATES = {
  staff: (user) => user.active && user.role !== 'portal',
  portal: (user) => user.active && user.role === 'portal',
  inactive: (user) => !user.active,
};

const buildEntry = (user) => ({ id: user.id, user, searchText: buildSearchText([user.name, user.email]) });

/** A search replaces the chosen view and looks at every user. */
export function TeamScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  const [view, setView] = useState('staff');
  const [query, setQuery] = useState('');
  const listRef = useScrollReset(`${view} ${query}`);
  const users = useRows('user');
  const entries = useMemo(() => sortByText(users).map(buildEntry), [users]);
  const isSearching = query.trim() !== '';
  const items = isSearching ? filterByQuery(entries, query) : entries.filter(({ user }) => VIEW_PREDICATES[view](user));
  const isOnlyStaffMember = !isSearching && view === 'staff' && items.length === 1;

  function handleViewChange(nextView) {
    setView(nextView);
    setQuery('');
  }

  const emptyState = (
    <EmptyState
      icon="account-multiple-outline"
      title={t(`team.empty.${view}.title`)}
      message={t(`team.empty.${view}.message`)}
    />
  );
  return (
    <Screen
      title={t('account:more.Team.title')}
      toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('team.searchPlaceholder')} />}
    >
      <ChipBar>
        {Object.entries(VIEW_PREDICATES).map(([name, isInView]) => (
          <Chip
            key={name}
            label={`${t(`team.view.${name}`)} ${users.filter(isInView).length}`}
            isSelected={!isSearching && name === view}
            onPress={() => handleViewChange(name)}
          />
        ))}
      </ChipBar>
      <RecordList
        ref={listRef}
        items={items}
        renderItem={({ user }) => (
          <UserCard user={user} onPress={() => navigation.navigate('User', { userId: user.id })} />
        )}
        empty={isSearching ? <NoMatches /> : emptyState}
        footer={isOnlyStaffMember && emptyState}
      />
      <FloatingButton
        icon="account-plus-outline"
        label={t(role === 'admin' ? 'team.invite' : 'team.add')}
        onPress={() => navigation.navigate('UserForm', { role: view === 'portal' ? 'portal' : 'technician' })}
      />
    </Screen>
  );
}
