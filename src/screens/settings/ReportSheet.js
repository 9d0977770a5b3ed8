import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, ChipGroup, ProgressBar, Sheet } from '../../components/common';
import { usePool } from '../../context/PoolContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPools } from '../../store/selectors/recordSelectors';
import { shareReport } from '../../store/thunks/exportThunks';

const ALL_POOLS = 'all';

export function ReportSheet({ onClose }) {
  const dispatch = useDispatch();
  const pools = useSelector(selectPools);
  const [selection, setSelection] = useState(usePool().pool.id);
  const [progress, setProgress] = useState(0);
  const { isRunning, runAction } = useAsyncAction(
    'The report could not be made. Free up some space and try again.',
  );
  const options = {
    [ALL_POOLS]: 'All pools',
    ...Object.fromEntries(pools.map(({ id, name }) => [id, name])),
  };

  function handleCreate() {
    setProgress(0);
    runAction(async () => {
      await dispatch(
        shareReport(
          pools.filter(({ id }) => selection === ALL_POOLS || id === selection),
          setProgress,
        ),
      );
      onClose();
    });
  }

  const footer = (
    <Button
      icon="printer-outline"
      title={isRunning ? 'Building your report…' : 'Create PDF'}
      isBusy={isRunning}
      onPress={handleCreate}
    />
  );
  return (
    <Sheet title="Printable report" footer={footer} onClose={onClose}>
      <AppText variant="detail" color="secondary">
        Readings, trends, every test and treatment, reminders, stock and the pump plan, ready to
        print or hand to a pool store.
      </AppText>
      {pools.length > 1 && (
        <ChipGroup
          label="Pools to include"
          options={options}
          value={selection}
          onChange={setSelection}
        />
      )}
      {isRunning && <ProgressBar label="Report progress" fraction={progress} />}
    </Sheet>
  );
}
