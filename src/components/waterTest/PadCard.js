import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SwatchScale } from './SwatchScale';
import { sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { formatReading, PARAMETERS } from '../../domain/chemistry/parameters';
import { listHalfwayValues } from '../../domain/chemistry/swatches';
import { AppText, Badge, Button, Card, Row, StatusBadge } from '../common';
import { FieldError } from '../forms';

export const PadCard = memo(function PadCard({ param, value, status }) {
  const { formatter } = usePool();
  const { field } = useController({ name: param });
  const [hasSkipped, setHasSkipped] = useState(false);
  const { label } = PARAMETERS[param];
  const isSkipped = hasSkipped && field.value === '';
  const halfwayValues = listHalfwayValues(param, value);

  function handleSelect(selectedValue) {
    field.onChange(formatter.formatInput(selectedValue));
  }

  function handleToggleSkip() {
    field.onChange('');
    setHasSkipped(!isSkipped);
  }

  return (
    <Card padding="sm" gap="none">
      <Row gap="xs" style={[styles.line, !isSkipped && styles.header]}>
        <AppText role="heading" variant="strong" color={isSkipped ? 'secondary' : 'text'} fill>
          {label}
        </AppText>
        {status && <StatusBadge status={status} />}
        {isSkipped && <Badge text="Skipped" />}
        <Button
          variant="text"
          title={isSkipped ? 'Add' : 'Skip'}
          label={`${isSkipped ? 'Add' : 'Skip'} ${label}`}
          onPress={handleToggleSkip}
        />
      </Row>
      {!isSkipped && <SwatchScale param={param} value={value} onSelect={handleSelect} />}
      {value !== undefined && (
        <Row gap="xs" style={[styles.line, styles.halfwayLine]}>
          <AppText
            variant={halfwayValues.length > 0 ? 'caption' : 'label'}
            color="secondary"
            fill
            isCompact
          >
            {halfwayValues.length > 0
              ? 'Between two colors?'
              : `Recorded as ${formatReading(param, value, formatter)}`}
          </AppText>
          {halfwayValues.map((halfwayValue) => {
            const title = `Use ${formatter.formatNumber(halfwayValue)}`;
            return (
              <Button
                key={halfwayValue}
                variant="pill"
                title={title}
                label={`${title} for ${label}`}
                onPress={() => handleSelect(halfwayValue)}
              />
            );
          })}
        </Row>
      )}
      <View style={styles.line}>
        <FieldError name={param} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.sm },
  header: { marginTop: -spacing.xs },
  halfwayLine: { minHeight: sizes.touchTarget, marginVertical: spacing.xs },
});
