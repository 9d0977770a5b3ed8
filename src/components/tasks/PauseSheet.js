import { useState } from 'react';

import { usePool } from '../../context/PoolContext';
import { shiftDateKey, toDateKey, toLocalDate } from '../../utils/dates';
import { AppText, Button, Row, Sheet } from '../common';
import { DateInput, TileGroup } from '../forms';

const REASON_LABELS = { away: 'I’m away', winter: 'Closed for winter' };
const REASON_ICONS = { away: 'airplane', winter: 'snowflake' };
const DEFAULT_PAUSE_DAYS = 7;

export function PauseSheet({ onPause, onClose }) {
  const todayKey = toDateKey(usePool().now);
  const [reason, setReason] = useState('away');
  const [resumeDate, setResumeDate] = useState(shiftDateKey(todayKey, DEFAULT_PAUSE_DAYS));
  const isAway = reason === 'away';

  function handlePause() {
    onClose();
    onPause(isAway ? { reason, resumeDate } : { reason });
  }

  return (
    <Sheet
      title="Pause reminders"
      footer={<Button title="Pause" onPress={handlePause} />}
      onClose={onClose}
    >
      <TileGroup
        label="Reason"
        options={REASON_LABELS}
        icons={REASON_ICONS}
        value={reason}
        onChange={setReason}
      />
      {isAway && (
        <Row>
          <DateInput
            label="Resume on"
            value={resumeDate}
            minimumDate={toLocalDate(shiftDateKey(todayKey, 1))}
            onChange={setResumeDate}
          />
        </Row>
      )}
      <AppText variant="detail" color="secondary">
        {isAway
          ? 'Reminders start again by themselves, and nothing will be overdue.'
          : 'No reminders and no pump hours until you resume.'}
      </AppText>
    </Sheet>
  );
}
