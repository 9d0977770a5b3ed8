import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { SWATCH_SCALES } from '../../domain/chemistry/swatches';
import { AppText, Card, IconButton, Row, Toggle } from '../common';

const SAMPLE_SWATCH_INDEX = 2;

export function PadLayoutRow({ param, isFirst, isLast, isVisible, isRequired, onMove, onToggle }) {
  const { shortLabel } = PARAMETERS[param];
  return (
    <Card padding="sm">
      <Row gap="none">
        <View
          style={[
            styles.sample,
            { backgroundColor: SWATCH_SCALES[param][SAMPLE_SWATCH_INDEX].color },
          ]}
        />
        <AppText variant="strong" color={isVisible ? 'text' : 'secondary'} fill isCompact>
          {shortLabel}
        </AppText>
        <IconButton
          icon="arrow-up"
          color="primary"
          label={`Move ${shortLabel} up`}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          color="primary"
          label={`Move ${shortLabel} down`}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
        <Toggle
          label={`Show ${shortLabel}`}
          value={isVisible}
          isDisabled={isRequired}
          onChange={onToggle}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    marginHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
});
