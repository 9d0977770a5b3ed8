import { AppText, Card, Icon, Row } from '../common';

export function FormSection({ icon, title, children }) {
  return (
    <Card>
      <Row gap="sm">
        <Icon name={icon} color="primary" />
        <AppText role="heading" variant="strong" fill>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}
