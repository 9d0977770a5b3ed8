import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ReportSheet } from './ReportSheet';
import { RestoreDialogs } from './RestoreDialogs';
import { ListCard, ListRow, SectionTitle } from '../../components/common';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestore } from '../../hooks/useRestore';
import { selectSettings } from '../../store/selectors/recordSelectors';
import { shareBackup } from '../../store/thunks/backupThunks';
import { shareCsv } from '../../store/thunks/exportThunks';

export function DataSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatter, now } = usePool();
  const { lastBackupAt } = useSelector(selectSettings);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const [exportName, setExportName] = useState(null);
  const { isRunning, runAction } = useAsyncAction(
    'The file could not be made. Free up some space and try again.',
  );
  // Without pools, the navigator returns to Welcome by itself.
  const restore = useRestore(({ data }) => data.pools.length > 0 && navigation.popToTop());
  const spinner = <ActivityIndicator aria-label="Working" color={colors.primary} />;

  function getExportProps(name, thunk) {
    return {
      accessory: isRunning && exportName === name ? spinner : undefined,
      onPress: () => {
        setExportName(name);
        runAction(() => dispatch(thunk));
      },
    };
  }

  return (
    <>
      <SectionTitle>Your data</SectionTitle>
      <ListCard>
        <ListRow
          icon="tray-arrow-up"
          tone={lastBackupAt ? 'primary' : 'low'}
          title="Back up"
          caption={
            lastBackupAt
              ? `Last backup ${formatter.formatMoment(lastBackupAt, now)}`
              : 'No backup yet. This phone holds the only copy.'
          }
          {...getExportProps('backup', shareBackup())}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          caption="See what it holds first"
          accessory={restore.isRunning ? spinner : undefined}
          onPress={restore.handlePick}
        />
        <ListRow
          icon="printer-outline"
          title="Printable report"
          caption="A PDF of one pool or all"
          onPress={() => setIsReportOpen(true)}
        />
        <ListRow
          icon="table"
          title="Export tests"
          caption="CSV, for a spreadsheet"
          {...getExportProps('tests', shareCsv('tests'))}
        />
        <ListRow
          icon="table"
          title="Export treatments"
          caption="CSV, for a spreadsheet"
          {...getExportProps('treatments', shareCsv('treatments'))}
        />
      </ListCard>
      {isReportOpen && <ReportSheet onClose={() => setIsReportOpen(false)} />}
      <RestoreDialogs restore={restore} />
    </>
  );
}
