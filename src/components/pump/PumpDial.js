import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg';

import { typography } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { formatRun, formatRuns } from '../../domain/pump/pumpText';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../utils/dates';
import { AppText, Card } from '../common';

const DIAL = { width: 300, height: 244, radius: 90, thickness: 20 };
const CENTER = { x: DIAL.width / 2, y: DIAL.height / 2 };
const HOUR_LABELS = [
  { hour: 0, x: CENTER.x, y: 13, textAnchor: 'middle' },
  { hour: 6, x: CENTER.x + 108, y: CENTER.y + 4, textAnchor: 'start' },
  { hour: 12, x: CENTER.x, y: DIAL.height - 4, textAnchor: 'middle' },
  { hour: 18, x: CENTER.x - 108, y: CENTER.y + 4, textAnchor: 'end' },
];
const CENTER_TEXT_WIDTH = 132;

function getDialPoint(minute) {
  const angle = (2 * Math.PI * minute) / MINUTES_PER_DAY;
  return `${CENTER.x + DIAL.radius * Math.sin(angle)} ${CENTER.y - DIAL.radius * Math.cos(angle)}`;
}

/** Two halves, because a single SVG arc cannot draw a full circle. */
function getArcPath(startMinute, endMinute) {
  const unwrappedEnd = endMinute < startMinute ? endMinute + MINUTES_PER_DAY : endMinute;
  const arc = `A${DIAL.radius} ${DIAL.radius} 0 0 1`;
  return `M${getDialPoint(startMinute)} ${arc} ${getDialPoint((startMinute + unwrappedEnd) / 2)} ${arc} ${getDialPoint(unwrappedEnd)}`;
}

export function PumpDial({ pumpDay: { hours, runs, peakTariff } }) {
  const { colors } = useTheme();
  const { formatter } = usePool();
  const hoursText = `${formatter.formatNumber(hours)} h`;
  const ringProps = { fill: 'none', strokeWidth: DIAL.thickness };
  const { fontSize, fontFamily } = typography.caption;

  return (
    <Card padding="sm">
      <View
        accessible
        aria-label={`Run the pump ${hoursText}, ${formatRuns(runs, formatter)}`}
        style={styles.dial}
      >
        <Svg
          aria-hidden
          width="100%"
          height={DIAL.height}
          viewBox={`0 0 ${DIAL.width} ${DIAL.height}`}
        >
          <Circle
            cx={CENTER.x}
            cy={CENTER.y}
            r={DIAL.radius}
            stroke={colors.primaryTint}
            {...ringProps}
          />
          {peakTariff && (
            <Path
              d={getArcPath(toMinuteOfDay(peakTariff.startTime), toMinuteOfDay(peakTariff.endTime))}
              stroke={colors.lowTint}
              {...ringProps}
            />
          )}
          {runs.map(({ startMinute, endMinute }) => (
            <Path
              key={startMinute}
              d={getArcPath(startMinute, endMinute)}
              stroke={colors.primary}
              strokeLinecap="round"
              {...ringProps}
            />
          ))}
          {HOUR_LABELS.map(({ hour, ...position }) => (
            <SvgText
              key={hour}
              fill={colors.secondary}
              fontSize={fontSize}
              fontFamily={fontFamily}
              {...position}
            >
              {formatter.formatHour(hour)}
            </SvgText>
          ))}
        </Svg>
        <View style={styles.center}>
          <AppText variant="display" align="center" allowFontScaling={false}>
            {hoursText}
          </AppText>
          {runs.map((run) => (
            <AppText
              key={run.startMinute}
              variant="caption"
              color="secondary"
              align="center"
              isCompact
            >
              {formatRun(run, formatter)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  center: { position: 'absolute', width: CENTER_TEXT_WIDTH },
});
