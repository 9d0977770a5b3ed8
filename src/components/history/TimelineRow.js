import { memo } from 'react';

import { usePool } from '../../context/PoolContext';
import { listOutOfRangeParams } from '../../domain/chemistry/readingStatus';
import { formatTreatmentTitle } from '../../domain/treatments/treatmentKinds';
import { joinDetails, truncateText } from '../../utils/text';
import { Badge, CardRow, StatusBadge } from '../common';
import { WORK_ICONS } from '../icons';

const NOTES_PREVIEW_LENGTH = 60;

export const TimelineRow = memo(function TimelineRow({ test, treatment, onOpen }) {
  const { pool, formatter } = usePool();
  const handlePress = () => onOpen({ test, treatment });

  if (treatment) {
    const notesPreview =
      treatment.notes && truncateText(treatment.notes.replace(/\s+/g, ' '), NOTES_PREVIEW_LENGTH);
    return (
      <CardRow
        icon={WORK_ICONS[treatment.kind]}
        title={formatTreatmentTitle(treatment, formatter)}
        caption={joinDetails(formatter.formatTime(treatment.at), notesPreview)}
        onPress={handlePress}
      />
    );
  }

  const title = test.method === 'strip' ? 'Strip test' : 'Typed test';
  const timeText = formatter.formatTime(test.takenAt);
  const outOfRangeCount = listOutOfRangeParams(test, pool).length;
  const resultText = outOfRangeCount > 0 ? `${outOfRangeCount} out of range` : 'in range';
  return (
    <CardRow
      icon={WORK_ICONS.test}
      title={title}
      caption={timeText}
      label={`${title}, ${timeText}, ${resultText}`}
      accessory={
        outOfRangeCount > 0 ? <Badge tone="low" text={resultText} /> : <StatusBadge status="ok" />
      }
      onPress={handlePress}
    />
  );
});
