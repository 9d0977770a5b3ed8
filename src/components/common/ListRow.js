import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../../styles';

/**
 * `accessory` is part of the row's touch target, and defaults to a chevron. `control` is a
 * separate control beside it. `highlight` is the start of the caption, in the row's tone.
 */
export function ListRow({
  icon,
  tone,
  title,
  highlight,
  caption,
  accessory,
  control,
  onPress,
  ...touchableProps
}) {
  const hasCaption = Boolean(highlight || caption);
  const hasChevron = onPress && !control && accessory === undefined;
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <Stack fill gap="none">
        <AppText variant="strong">{title}</AppText>
        {hasCaption && (
          <AppText variant="detail" color="secondary">
            {highlight && (
              <AppText variant="label" color={tone}>
                {highlight}
              </AppText>
            )}
            {highlight && caption && ' · '}
            {caption}
          </AppText>
        )}
      </Stack>
      {hasChevron ? <Icon name="chevron-right" color="secondary" /> : accessory}
    </>
  );
  const contentStyle = [styles.content, control && styles.contentBeforeControl];

  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          label={[title, highlight, caption].filter(Boolean).join(', ')}
          onPress={onPress}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

export function CardRow(rowProps) {
  return (
    <Card padding="none">
      <ListRow {...rowProps} />
    </Card>
  );
}

/** Groups rows in one card, with a line between them. */
export function ListCard({ children }) {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function RadioRow({ isChecked, ...rowProps }) {
  const marker = isChecked ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
  return <ListRow role="radio" isChecked={isChecked} accessory={marker} {...rowProps} />;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeControl: { paddingRight: spacing.xs },
  control: { paddingRight: spacing.sm },
});
