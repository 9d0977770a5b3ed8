import { useCallback, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryOverview } from './HistoryOverview';
import { spacing } from '../../../styles';
import {
  AppText,
  Button,
  CardRow,
  EmptyState,
  Screen,
  SegmentedControl,
  Stack,
} from '../../components/common';
import { TimelineRow } from '../../components/history/TimelineRow';
import { usePool } from '../../context/PoolContext';
import { buildTimeline, TIMELINE_FILTER_LABELS } from '../../domain/history/buildTimeline';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { ROUTES } from '../../navigation/routes';
import { selectPoolTests, selectPoolTreatments } from '../../store/selectors/recordSelectors';
import { ReportSheet } from '../settings/ReportSheet';

const PAGE_SIZE = 40;

export function HistoryScreen() {
  const openScreen = useOpenScreen();
  const insets = useSafeAreaInsets();
  const { formatter, now } = usePool();
  const tests = usePoolSelector(selectPoolTests);
  const treatments = usePoolSelector(selectPoolTreatments);
  const [{ filter, limit }, setQuery] = useState({ filter: 'all', limit: PAGE_SIZE });
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { sections, hasMore } = useMemo(
    () => buildTimeline({ tests, treatments, filter, limit }),
    [tests, treatments, filter, limit],
  );

  const handleOpenEntry = useCallback(
    ({ test, treatment }) =>
      test
        ? openScreen(ROUTES.test, { testId: test.id })
        : openScreen(ROUTES.treatmentForm, { treatmentId: treatment.id }),
    [openScreen],
  );

  if (tests.length + treatments.length === 0) {
    return (
      <Screen title="History">
        <EmptyState
          icon="chart-line"
          title="No history yet"
          text="Your tests, doses and cleanings collect here, with charts and trends."
        >
          <Button title="New test" onPress={() => openScreen(ROUTES.test)} />
        </EmptyState>
      </Screen>
    );
  }

  const listHeader = (
    <Stack>
      <HistoryOverview tests={tests} treatments={treatments} />
      <SegmentedControl
        label="Show"
        options={TIMELINE_FILTER_LABELS}
        value={filter}
        onChange={(value) => setQuery({ filter: value, limit: PAGE_SIZE })}
      />
    </Stack>
  );
  const emptyRow = (
    <View style={styles.dayTitle}>
      <CardRow
        icon="plus"
        title={`No ${filter} yet`}
        caption="Add the first one"
        onPress={() => openScreen(filter === 'tests' ? ROUTES.test : ROUTES.treatmentForm)}
      />
    </View>
  );

  return (
    <Screen
      title="History"
      headerAction={{
        icon: 'printer-outline',
        label: 'Printable report',
        onPress: () => setIsReportOpen(true),
      }}
      hasOwnList
    >
      <SectionList
        sections={sections}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyRow}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="label" color="secondary" style={styles.dayTitle}>
            {formatter.formatDay(section.data[0].at, now)}
          </AppText>
        )}
        renderItem={({ item }) => (
          <View style={styles.entry}>
            <TimelineRow test={item.test} treatment={item.treatment} onOpen={handleOpenEntry} />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        onEndReached={() => hasMore && setQuery({ filter, limit: limit + PAGE_SIZE })}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
      {isReportOpen && <ReportSheet onClose={() => setIsReportOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  dayTitle: { paddingTop: spacing.lg },
  entry: { paddingTop: spacing.sm },
});
