import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { countReportConditions, hasPeriod, setNamedPeriod } from '#repositories/office/reportFilters.js';
import { readableWidth } from '#themes/layout.js';
import { useShareCsv } from '../useShareCsv.js';
import { ReportFilterSheet } from './ReportFilterSheet.jsx';

const CHIP_PERIODS = ['lastWeek', 'thisMonth'];

/**
 * The screen around `reportName`, or around all reports without one: period chips, a filter button and the export.
 * `csvOptions` is `[{ icon, label, hint, csv }]`, where `csv` goes to `shareCsv`; it is omitted until data has loaded.
 */
export function ReportFrame({ title, reportName, filter, onFilterChange, csvOptions, children }) {
  const { t } = useTranslation('office');
  const showOverlay = useOverlay();
  const [shareCsv, isSharing] = useShareCsv();
  const isOtherPeriod = !CHIP_PERIODS.includes(filter.period);

  async function handleFilterPress() {
    const nextFilter = await showOverlay(ReportFilterSheet, { reportName, initialFilter: filter });
    if (nextFilter) onFilterChange(nextFilter);
  }

  function handleExportPress() {
    const actions = csvOptions.map(({ csv, ...action }) => ({ ...action, onPress: () => shareCsv(csv) }));
    showOverlay(MenuSheet, { title: t('exportCsv'), actions });
  }

  return (
    <Screen
      title={title}
      actions={[
        {
          icon: 'tune-variant',
          label: t('reports.filter'),
          count: countReportConditions(filter),
          onPress: handleFilterPress,
        },
      ]}
      secondaryAction={{
        label: t('exportCsv'),
        icon: 'tray-arrow-down',
        disabled: !csvOptions,
        isLoading: isSharing,
        onPress: handleExportPress,
      }}
    >
      {hasPeriod(reportName) && (
        <View style={readableWidth}>
          <ChipBar>
            {CHIP_PERIODS.map((period) => (
              <Chip
                key={period}
                label={t(`reports.period.${period}`)}
                isSelected={period === filter.period}
                onPress={() => onFilterChange(setNamedPeriod(filter, period))}
              />
            ))}
            <Chip
              icon="calendar-range"
              label={t(`reports.period.${isOtherPeriod ? filter.period : 'custom'}`)}
              isSelected={isOtherPeriod}
              onPress={handleFilterPress}
            />
          </ChipBar>
        </View>
      )}
      {children}
    </Screen>
  );
}
