import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, themes } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { ThemeContext } from '../../context/ThemeContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { findUpperSwatchIndex, SWATCH_SCALES } from '../../domain/chemistry/swatches';
import { AppText, Circle, Icon, Row, Touchable } from '../common';

// A tinted ground skews the color match, so the scale uses the light theme in both appearances.
const { colors } = themes.light;

export function SwatchScale({ param, value, onSelect }) {
  const { formatter } = usePool();
  const { label } = PARAMETERS[param];
  const upperIndex = findUpperSwatchIndex(param, value);

  return (
    <ThemeContext value={themes.light}>
      <Row role="radiogroup" aria-label={`${label} colors`} gap="none" style={styles.scale}>
        {SWATCH_SCALES[param].map((swatch, index) => {
          const isChecked = swatch.value === value;
          const isNeighbor = index === upperIndex || index === upperIndex - 1;
          const valueText = formatter.formatNumber(swatch.value);
          return (
            <Touchable
              key={swatch.value}
              role="radio"
              label={`${label} ${valueText}`}
              isChecked={isChecked}
              onPress={() => onSelect(swatch.value)}
              style={styles.swatch}
            >
              <View
                style={[
                  styles.outline,
                  isChecked && styles.checkedOutline,
                  isNeighbor && styles.neighborOutline,
                ]}
              >
                <View style={[styles.color, { backgroundColor: swatch.color }]} />
              </View>
              <AppText
                variant={isChecked ? 'label' : 'detail'}
                color={isChecked ? 'text' : 'secondary'}
                align="center"
                isCompact
              >
                {valueText}
              </AppText>
              {(isChecked || index === upperIndex) && (
                <View style={[styles.check, isChecked ? styles.cornerCheck : styles.boundaryCheck]}>
                  <Circle color="text" size={sizes.smallIcon}>
                    <Icon name="check-bold" color="card" size={spacing.md} />
                  </Circle>
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </ThemeContext>
  );
}

const CHECK_RADIUS = sizes.smallIcon / 2 + sizes.selectionBorder;

const styles = StyleSheet.create({
  scale: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.card },
  swatch: { flex: 1 },
  outline: {
    padding: 1,
    borderWidth: sizes.selectionBorder,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  checkedOutline: { borderColor: colors.text },
  neighborOutline: { borderColor: colors.outline },
  color: {
    height: sizes.control,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.track,
  },
  check: {
    position: 'absolute',
    padding: sizes.selectionBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  cornerCheck: { top: -spacing.xs, right: -spacing.xxs },
  boundaryCheck: { top: spacing.lg, left: -CHECK_RADIUS },
});
